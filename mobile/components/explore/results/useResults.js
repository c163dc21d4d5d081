import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { itemsOf } from '../../../store/api';
import { useNearMissesQuery, useSpaceSearchInfiniteQuery } from '../../../store/searchApi';

const FEW = 5;
const NONE = [];

/**
 * The spaces for a search, and near misses when they are few. Answers are kept by their search, so
 * a slow one cannot replace a newer; the last one stays on show, `isStale`, until the next is in.
 */
export function useResults(params, isActive) {
  const query = useSpaceSearchInfiniteQuery(isActive ? params : skipToken);
  const data = query.isError ? query.currentData : query.data;
  const spaces = useMemo(() => itemsOf(data), [data]);
  const isStale = isActive && !query.currentData;
  const hasFew = Boolean(spaces) && spaces.length < FEW;
  const missQuery = useNearMissesQuery(isActive && hasFew && !isStale ? params : skipToken);
  const misses =
    (hasFew && (isActive && !isStale ? missQuery.currentData : missQuery.data)) || NONE;

  return {
    query,
    spaces,
    isStale,
    hasMore: Boolean(data?.pages.at(-1).nextCursor),
    centre: data?.pages[0].centre,
    // The two answers are fetched apart, so for a moment a space can be in both.
    misses: useMemo(
      () => misses.filter((miss) => !spaces.some(({ id }) => id === miss.id)),
      [misses, spaces],
    ),
    isSettled:
      Boolean(query.currentData) &&
      (!hasFew || missQuery.isError || Boolean(missQuery.currentData)),
  };
}
