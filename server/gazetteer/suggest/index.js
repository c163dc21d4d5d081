import { presentAddress, presentPlace } from '../present.js';
import { COST, WORST_BEHIND_BEST } from './costs.js';
import { createNameCache } from './names.js';
import { rankPlaces } from './rank.js';

// More streets are looked at than shown, since some of them lack the house number.
const SPARE_CANDIDATES = 8;

const REVISION = 'select revision from gazetteer_state';
const HOUSES = `select revision, (
      select json_agg(array(
        select to_json(house) from (
          select town, street, number, letter, postcode, lat, lon from addresses
          where town = wanted.town and street = wanted.street and number = wanted.number
          order by letter
        ) house
      ) order by position)
      from unnest($1::text[], $2::text[], $3::int[])
        with ordinality wanted (town, street, number, position)
    ) as houses
    from gazetteer_state`;

/** In one round trip: the gazetteer's revision, and each candidate's addresses with its number. */
function lookUp(db, candidates) {
  if (!candidates.some(({ number }) => number)) return db.one(REVISION);
  return db.one(HOUSES, [
    candidates.map(({ place }) => place.town),
    candidates.map(({ place }) => place.name),
    candidates.map(({ number }) => number ?? null),
  ]);
}

function suggestionsFor({ place, number, letter, cost }, houses = []) {
  if (houses.length === 0) {
    return [{ item: presentPlace(place), cost: cost + (number ? COST.missingNumber : 0) }];
  }
  const exact = houses.filter((house) => house.letter === letter);
  const otherCost = letter ? COST.missingLetter : COST.otherLetter;
  return (letter && exact.length > 0 ? exact : houses).map((house) => ({
    item: presentAddress(house),
    cost: cost + (house.letter === letter ? 0 : otherCost),
  }));
}

function bestOf(suggestions, limit) {
  const byLabel = new Map();
  for (const { item, cost } of suggestions.sort((a, b) => a.cost - b.cost)) {
    if (byLabel.size === limit || cost > suggestions[0].cost + WORST_BEHIND_BEST) break;
    if (!byLabel.has(item.label)) byLabel.set(item.label, item);
  }
  return [...byLabel.values()];
}

/** Gives `suggest(query, centre, limit)`: what the user may be typing, best first. */
export function createSuggester(db) {
  const namesAsOf = createNameCache(db);
  let names = null;
  return async function suggest(query, centre, limit) {
    const used = names;
    const candidates = used ? rankPlaces(used, query, centre, limit + SPARE_CANDIDATES) : [];
    const { revision, houses } = await lookUp(db, candidates);
    if (!(used?.revision >= revision)) {
      names = await namesAsOf(revision);
      return suggest(query, centre, limit);
    }
    return bestOf(
      candidates.flatMap((candidate, i) => suggestionsFor(candidate, houses?.[i])),
      limit,
    );
  };
}
