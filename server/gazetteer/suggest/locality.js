// What the town or postcode in a query says about where to look.
import { distanceM } from '../../../domain/geo.js';
import { COST } from './costs.js';

const AREA_REACH_M = 5000;

function townsSpelled(names, text, leeway) {
  const costs = new Map();
  names.towns.search(text, leeway, (i, spellingCost, lettersLeft) => {
    const { town, ownCost } = names.towns.entries[i];
    const cost = ownCost + spellingCost + (lettersLeft > 0 ? COST.unfinished : 0);
    if (!(costs.get(town) <= cost)) costs.set(town, cost);
  });
  return costs;
}

/** The neighbourhood or town of this name that is nearest to the centre. */
function areaSpelled(names, text, centre) {
  const areas = [];
  names.areas.search(text, { withTypo: false }, (i, cost, lettersLeft) => {
    if (lettersLeft === 0) areas.push(names.areas.entries[i].area);
  });
  return areas.sort((a, b) => distanceM(a, centre) - distanceM(b, centre))[0];
}

/** From the words typed as a town: a centre, and the cost of a place so far from it; or null. */
function lookInTown(names, text, centre, leeway) {
  const towns = townsSpelled(names, text, leeway);
  const area = areaSpelled(names, text, centre);
  if (towns.size === 0 && !area) return null;
  const costOf = (place, awayM) =>
    Math.min(
      towns.get(place.town) ?? Infinity,
      (towns.get(place.municipality) ?? Infinity) + COST.municipality,
      area && awayM <= AREA_REACH_M ? COST.nearArea : COST.otherTown,
    );
  return { centre: area ?? centre, costOf };
}

function lookInPostcode(names, postcode, inTown) {
  const area = names.postcodes.get(postcode);
  const costOf = (place) => (area?.town === place.town ? 0 : COST.otherPostcode);
  return {
    centre: area ?? inTown.centre,
    costOf: (place, awayM) => inTown.costOf(place, awayM) + costOf(place),
  };
}

/** Gives a function for where a reading says to look, or null if the reading makes no sense. */
export function createLocator(names, centre, leeway) {
  const byTown = new Map([['', { centre, costOf: () => 0 }]]);
  const ignoringTown = { centre, costOf: () => COST.unknownWords };
  return function whereToLook({ town, postcode, isSetApart }) {
    if (!byTown.has(town)) byTown.set(town, lookInTown(names, town, centre, leeway));
    const inTown = byTown.get(town) ?? (isSetApart ? ignoringTown : null);
    return inTown && postcode ? lookInPostcode(names, postcode, inTown) : inTown;
  };
}
