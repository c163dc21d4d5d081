import { distanceM } from '../../../domain/geo.js';
import { planeAround } from '../plane.js';
import { COST, WORST_BEHIND_BEST } from './costs.js';
import { readingsOf } from './readings.js';

const NEARBY_M = 500;
const AREA_REACH_M = 5000;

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
  names.places.search(text, ({ place }, cost, isWhole) => {
    if (!isWhole || cost >= COST.typo || place.kind === 'street') return;
    if (!area || distanceM(place, centre) < distanceM(area, centre)) area = place;
  });
  return area;
}

/** Where a reading says to look: a centre and a cost for each place; null if it makes no sense. */
function whereToLook(names, reading, centre) {
  const { town, postcode, isSetApart } = reading;
  if (!town && !postcode) return { centre, costOf: () => 0 };
  const towns = town ? townsSpelled(names, town) : new Map();
  const area =
    names.postcodes.get(postcode) ?? (town.length > 2 && areaSpelled(names, town, centre));
  const isTownRead = !town || towns.size > 0 || (area && area.kind !== 'postcode');
  if (!isTownRead && !isSetApart) return null;
  if (towns.size === 0 && !area) return { centre, costOf: () => COST.unknownWords };

  function costOf(place) {
    let cost = Math.min(
      COST.otherTown,
      towns.get(place.town) ?? Infinity,
      (towns.get(place.municipality) ?? Infinity) + COST.otherLetter,
    );
    if (!area || cost === 0) return cost;
    if (area.kind === 'postcode' && area.town === place.town) {
      cost = Math.min(cost, town ? COST.unknownWords : 0);
    } else if (distanceM(place, area) <= AREA_REACH_M) {
      cost = Math.min(cost, COST.unknownWords);
    }
    return cost;
  }
  return { centre: area || centre, costOf };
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
  for (const reading of readingsOf(query)) {
    const where = whereToLook(names, reading, mapCentre);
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
