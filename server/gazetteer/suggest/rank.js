import { distanceM, isWithinKm } from '../../../domain/geo.js';
import { planeAround } from '../plane.js';
import { COST, WORST_BEHIND_BEST } from './costs.js';
import { readingsOf } from './readings.js';

const NEARBY_M = 500;
const AREA_REACH_KM = 5;

function townsSpelled(names, text) {
  const costs = new Map();
  names.towns.search(text, ({ town, ownCost }, spellingCost, isWhole) => {
    const cost = ownCost + spellingCost + (isWhole ? 0 : COST.unfinished);
    if (!(costs.get(town) <= cost)) costs.set(town, cost);
  });
  return costs;
}

/** The neighbourhood or town of this name that is nearest to the centre. */
function areaSpelled(names, text, centre) {
  let area;
  names.areas.search(text, (place, cost, isWhole) => {
    if (!isWhole || cost >= COST.typo) return;
    if (!area || distanceM(place, centre) < distanceM(area, centre)) area = place;
  });
  return area;
}

/** A centre and a cost for each place, from the words typed as a town; null if they are none. */
function lookInTown(names, text, centre) {
  const towns = townsSpelled(names, text);
  const area = areaSpelled(names, text, centre);
  if (towns.size === 0 && !area) return null;
  const costOf = (place) =>
    Math.min(
      towns.get(place.town) ?? Infinity,
      (towns.get(place.municipality) ?? Infinity) + COST.municipality,
      area && isWithinKm(place, area, AREA_REACH_KM) ? COST.nearArea : COST.otherTown,
    );
  return { centre: area ?? centre, costOf };
}

function lookInPostcode(names, postcode, inTown) {
  const area = names.postcodes.get(postcode);
  const costOf = (place) => (area?.town === place.town ? 0 : COST.otherPostcode);
  return {
    centre: area ?? inTown.centre,
    costOf: (place) => inTown.costOf(place) + costOf(place),
  };
}

/** Gives a function for where a reading says to look, or null if the reading makes no sense. */
function createLocator(names, centre) {
  const byTown = new Map([['', { centre, costOf: () => 0 }]]);
  const ignoringTown = { centre, costOf: () => COST.unknownWords };
  return function whereToLook({ town, postcode, isSetApart }) {
    if (!byTown.has(town)) byTown.set(town, lookInTown(names, town, centre));
    const inTown = byTown.get(town) ?? (isSetApart ? ignoringTown : null);
    return inTown && postcode ? lookInPostcode(names, postcode, inTown) : inTown;
  };
}

/** Keeps the `most` cheapest candidates, one for each place and house. */
function createShortlist(most) {
  const items = [];
  const ceiling = () =>
    Math.min(
      items[most - 1]?.cost ?? Infinity,
      (items[0]?.cost ?? Infinity) + COST.missingNumber + WORST_BEHIND_BEST,
    );
  return {
    items,
    ceiling: Infinity,
    offer(candidate) {
      const { place, number, letter, cost } = candidate;
      const twin = items.findIndex(
        (item) => item.place === place && item.number === number && item.letter === letter,
      );
      if (twin >= 0 && items[twin].cost <= cost) return;
      if (twin >= 0) items.splice(twin, 1);
      items.splice(items.findLastIndex((item) => item.cost <= cost) + 1, 0, candidate);
      items.splice(most);
      this.ceiling = ceiling();
    },
  };
}

/** The places that a query may mean, best first, each as `{place, number, letter, cost}`. */
export function rankPlaces(names, query, mapCentre, most) {
  const shortlist = createShortlist(most);
  const whereToLook = createLocator(names, mapCentre);
  for (const reading of readingsOf(query)) {
    const where = whereToLook(reading);
    if (!where) continue;
    const { name, number, letter } = reading;
    const { toXy } = planeAround(where.centre);
    const unfinished = number ? COST.unfinishedBeforeNumber : COST.unfinished;
    names.places.search(name, ({ place, ownCost }, spellingCost, isWhole) => {
      let cost = ownCost + spellingCost + (isWhole ? 0 : unfinished);
      if (cost >= shortlist.ceiling || (number && place.kind !== 'street')) return;
      const { x, y } = toXy(place);
      cost += COST.distance * Math.log10(1 + Math.sqrt(x * x + y * y) / NEARBY_M);
      if (cost < shortlist.ceiling) cost += where.costOf(place);
      if (cost < shortlist.ceiling) shortlist.offer({ place, number, letter, cost });
    });
  }
  return shortlist.items;
}
