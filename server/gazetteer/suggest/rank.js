import { planeAround } from '../../../domain/plane.js';
import { COST, TRUSTED_BELOW, WORST_BEHIND_BEST } from './costs.js';
import { createLocator } from './locality.js';
import { readingsOf } from './readings.js';

const NEARBY_M = 500;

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

function offerMatches(names, { name, number, letter }, where, leeway, shortlist) {
  const { toXy } = planeAround(where.centre);
  const unfinished = (lettersLeft) =>
    number ? COST.unfinishedBeforeNumber + COST.letterLeft * lettersLeft : COST.unfinished;
  names.places.search(name, leeway, (i, spellingCost, lettersLeft) => {
    let cost = names.ownCosts[i] + spellingCost + (lettersLeft > 0 ? unfinished(lettersLeft) : 0);
    if (cost >= shortlist.ceiling) return;
    const { x, y } = toXy({ lat: names.lats[i], lon: names.lons[i] });
    const awayM = Math.sqrt(x * x + y * y);
    cost += COST.distance * Math.log10(1 + awayM / NEARBY_M);
    if (cost >= shortlist.ceiling) return;
    const { place } = names.places.entries[i];
    if (number && place.kind !== 'street') return;
    cost += where.costOf(place, awayM);
    if (cost < shortlist.ceiling) shortlist.offer({ place, number, letter, cost });
  });
}

/** The places that a query may mean, best first, each as `{place, number, letter, cost}`. */
export function rankPlaces(names, query, mapCentre, most) {
  const shortlist = createShortlist(most);
  const readings = [...readingsOf(query)];
  for (const leeway of [{ withTypo: false }, { withTypo: true }]) {
    const whereToLook = createLocator(names, mapCentre, leeway);
    for (const reading of readings) {
      const where = whereToLook(reading);
      if (where) offerMatches(names, reading, where, leeway, shortlist);
    }
    if (shortlist.items[0]?.cost < TRUSTED_BELOW) break;
  }
  return shortlist.items;
}
