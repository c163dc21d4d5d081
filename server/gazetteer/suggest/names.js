// The names of all places, held in memory: about a twentieth as many rows as there are addresses.
import { COST } from './costs.js';
import { Lexicon } from './lexicon.js';
import { wordsOf } from './spelling.js';

const PAGE_SIZE = 2000;
const TOO_COMMON = /^(gate|gata|gaten|vei|veg|veien|vegen|plass|alle|terrasse|i|s|\d+)$/;

async function* allPlaces(db) {
  let page = [];
  do {
    page = await db.query(
      `select id, kind, name, town, municipality, size, lat, lon from places
       where id > $1 order by id limit $2`,
      [page.at(-1)?.id ?? 0, PAGE_SIZE],
    );
    yield page;
  } while (page.length === PAGE_SIZE);
}

function addTo(map, key, value) {
  if (map.has(key)) map.get(key).push(value);
  else map.set(key, [value]);
}

const headStart = ({ kind, size }) =>
  COST.size * Math.log10(size + 1) + (kind === 'town' ? COST.town : 0);

/** Files a place under its name, and under each later word: "Ibsens gate" finds Henrik's. */
function addPlace(entries, place) {
  const words = wordsOf(place.name);
  words.forEach((word, i) => {
    if (i > 0 && TOO_COMMON.test(word)) return;
    const ownCost = (i > 0 ? COST.laterWord : 0) - headStart(place);
    addTo(entries, words.slice(i).join(''), { place, ownCost });
  });
}

/** "Kristiansand S" and "Berg i Østfold" also answer to their first word. */
function townLexicon(towns) {
  const entries = new Map();
  for (const town of towns) {
    const words = wordsOf(town);
    addTo(entries, words.join(''), { town, ownCost: 0 });
    if (words.length > 1) addTo(entries, words[0], { town, ownCost: COST.respelling });
  }
  return new Lexicon(entries);
}

async function loadNames(db) {
  const [entries, areas, postcodes, towns] = [new Map(), new Map(), new Map(), new Set()];
  for await (const page of allPlaces(db)) {
    for (const place of page) {
      addPlace(entries, place);
      if (place.kind === 'postcode') postcodes.set(place.name, place);
      else if (place.kind !== 'street') addTo(areas, wordsOf(place.name).join(''), place);
      if (place.town) towns.add(place.town);
      if (place.municipality) towns.add(place.municipality);
    }
  }
  return {
    places: new Lexicon(entries),
    areas: new Lexicon(areas),
    towns: townLexicon(towns),
    postcodes,
  };
}

/** Gives a function for the current names, which reads them again after any import. */
export function createNameCache(db) {
  let held = null;
  return async function currentNames() {
    const { revision } = await db.one({
      name: 'gazetteer revision',
      text: 'select revision from gazetteer_state',
    });
    if (!(held?.revision >= revision)) {
      const names = loadNames(db).catch((error) => {
        held = null;
        throw error;
      });
      held = { revision, names };
    }
    return held.names;
  };
}
