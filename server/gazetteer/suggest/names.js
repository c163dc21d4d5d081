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

const headStart = ({ kind, size }) =>
  COST.size * Math.log10(size + 1) + (kind === 'town' ? COST.town : 0);

/** A place is filed under its name, and under each later word: "Ibsens gate" finds Henrik's. */
const placeEntries = (place) =>
  wordsOf(place.name).flatMap((word, i, words) => {
    if (i > 0 && TOO_COMMON.test(word)) return [];
    const ownCost = (i > 0 ? COST.laterWord : 0) - headStart(place);
    return { key: words.slice(i).join(''), place, ownCost };
  });

/** "Kristiansand S" and "Berg i Østfold" also answer to their first word. */
function townEntries(town) {
  const words = wordsOf(town);
  const whole = { key: words.join(''), town, ownCost: 0 };
  return words.length > 1 ? [whole, { key: words[0], town, ownCost: COST.respelling }] : [whole];
}

function indexNames(places, entries) {
  const ofKind = (...kinds) => places.filter(({ kind }) => kinds.includes(kind));
  const towns = new Set(places.flatMap(({ town, municipality }) => [town, municipality]));
  const lexicon = new Lexicon(entries);
  const column = (valueOf) => Float32Array.from(lexicon.entries, valueOf);
  return {
    places: lexicon,
    // Two letters match thousands of entries, which are weighed far quicker from flat columns.
    ownCosts: column(({ ownCost }) => ownCost),
    lats: column(({ place }) => place.lat),
    lons: column(({ place }) => place.lon),
    areas: new Lexicon(
      ofKind('town', 'neighbourhood').map((area) => ({ key: wordsOf(area.name).join(''), area })),
    ),
    towns: new Lexicon([...towns].filter(Boolean).flatMap(townEntries)),
    postcodes: new Map(ofKind('postcode').map((place) => [place.name, place])),
  };
}

async function loadNames(db, revision) {
  const [places, entries] = [[], []];
  for await (const page of allPlaces(db)) {
    places.push(...page);
    entries.push(...page.flatMap(placeEntries));
  }
  return { revision, ...indexNames(places, entries) };
}

/** Gives `namesAsOf(revision)`, which reads the names only if those held are older. */
export function createNameCache(db) {
  let held = null;
  return function namesAsOf(revision) {
    if (!(held?.revision >= revision)) {
      const names = loadNames(db, revision).catch((error) => {
        held = null;
        throw error;
      });
      held = { revision, names };
    }
    return held.names;
  };
}
