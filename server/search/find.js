import { readCursor, writeCursor } from '../http/paging.js';
import { accepts, amountsOf, criteriaOf, mayAccept } from './criteria.js';
import { gapOfKm, onSphere } from './sphere.js';
import { walk } from './walk.js';

/** Walks the trees and the circle that a search covers. */
export const walkArea = (catalogue, search, options) =>
  walk(catalogue.treesFor(search.viewer, search.marketplaceId), {
    origin: onSphere(search.centre),
    reach: gapOfKm(search.radiusKm),
    ...options,
  });

function readKey(cursor) {
  const [cost, gap, seq] = readCursor(cursor, ['integer', 'number', 'integer']);
  return { cost, gap, seq };
}

/** One page of the spaces that a search finds. */
export function findSpaces(catalogue, search) {
  const { limit, cursor, order } = search;
  const criteria = criteriaOf(search);
  const hits = walkArea(catalogue, search, {
    limit: limit + 1,
    after: cursor ? readKey(cursor) : null,
    costOf: order === 'total' ? (offer) => amountsOf(offer, criteria).totalOre : null,
    mayTake: (best) => mayAccept(best, criteria),
    takes: (row) => accepts(row, criteria),
  });
  const last = hits.length > limit ? hits[limit - 1] : null;
  return {
    items: hits.slice(0, limit).map(({ row, gap }) => ({
      row,
      gap,
      amounts: amountsOf(row, criteria),
    })),
    nextCursor: last && writeCursor([last.cost, last.gap, last.seq]),
  };
}
