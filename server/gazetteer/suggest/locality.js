// What the town or postcode in a query says about where to look.
import { distanceM, isWithinKm } from '../../../domain/geo.js';
import { COST } from './costs.js';

const AREA_REACH_KM = 5;

function townsSpelled(names, text, leeway) {
  const costs = new Map();
  names.towns.search(text, leeway, ({ town, ownCost }, spellingCost, lettersLeft) => {
    const cost = ownCost + spellingCost + (lettersLeft > 0 ? COST.unfinished : 0);
    if (!(costs.get(town) <= cost)) costs.set(town, cost);
  });
  return costs;
}

/** The neighbourhood or town of this name that is nearest to the centre. */
function areaSpelled(names, text, centre) {
  let area;
  names.areas.search(text, { withTypo: false }, (place, cost, lettersLeft) => {
    if (lettersLeft > 0) return;
    if (!area || distanceM(place, centre) < distanceM(area, centre)) area = place;
  });
  return area;
}

/** A centre and a cost for each place, from the words typed as a town; null if they are none. */
function lookInTown(names, text, centre, leeway) {
  const towns = townsSpelled(names, text, leeway);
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
export function createLocator(names, centre, leeway) {
  const byTown = new Map([['', { centre, costOf: () => 0 }]]);
  const ignoringTown = { centre, costOf: () => COST.unknownWords };
  return function whereToLook({ town, postcode, isSetApart }) {
    if (!byTown.has(town)) byTown.set(town, lookInTown(names, town, centre, leeway));
    const inTown = byTown.get(town) ?? (isSetApart ? ignoringTown : null);
    return inTown && postcode ? lookInPostcode(names, postcode, inTown) : inTown;
  };
}
