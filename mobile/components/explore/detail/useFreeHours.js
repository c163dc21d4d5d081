import { toInterval } from '@naboplass/domain/intervals';
import { BOOKING_HORIZON } from '@naboplass/domain/stay';
import { DAY, osloDate, osloInstant, toIso } from '@naboplass/domain/time';
import { useMemo } from 'react';
import { useFreeHoursQuery } from '../../../store/searchApi';

/** When a space is `free`, from today to as far as can be booked. Undefined until it is known. */
export function useFreeHours(spaceId, now) {
  const today = osloInstant(osloDate(now));
  const query = useFreeHoursQuery({
    spaceId,
    from: toIso(today),
    to: toIso(today + BOOKING_HORIZON + 2 * DAY),
  });
  const { currentData } = query;
  return { query, free: useMemo(() => currentData?.map(toInterval), [currentData]) };
}
