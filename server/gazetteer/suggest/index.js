import { presentAddress, presentPlace } from '../present.js';
import { COST, WORST_BEHIND_BEST } from './costs.js';
import { createNameCache } from './names.js';
import { rankPlaces } from './rank.js';

// More streets are looked at than shown, since some of them lack the house number.
const SPARE_CANDIDATES = 8;

const HOUSES = {
  name: 'gazetteer houses',
  text: `select wanted.position, a.town, a.street, a.number, a.letter, a.postcode, a.lat, a.lon
    from unnest($1::text[], $2::text[], $3::int[]) with ordinality wanted (town, street, number, position)
    cross join lateral (
      select * from addresses
      where town = wanted.town and street = wanted.street and number = wanted.number order by letter
    ) a`,
};

/** For each candidate, the addresses with its house number. */
async function housesOf(db, candidates) {
  const houses = candidates.map(() => []);
  if (!candidates.some(({ number }) => number)) return houses;
  const rows = await db.query(HOUSES, [
    candidates.map(({ place }) => place.town),
    candidates.map(({ place }) => place.name),
    candidates.map(({ number }) => number ?? null),
  ]);
  for (const row of rows) houses[row.position - 1].push(row);
  return houses;
}

function suggestionsFor({ place, number, letter, cost }, houses) {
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
  const currentNames = createNameCache(db);
  return async function suggest(query, centre, limit) {
    const candidates = rankPlaces(await currentNames(), query, centre, limit + SPARE_CANDIDATES);
    const houses = await housesOf(db, candidates);
    return bestOf(
      candidates.flatMap((candidate, i) => suggestionsFor(candidate, houses[i])),
      limit,
    );
  };
}
