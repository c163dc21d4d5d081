import { distanceM } from '@naboplass/domain/geo';
import { useEffect, useRef } from 'react';
import { useLatest } from '../../../hooks/useLatest';
import { useMyPosition } from '../../../hooks/useMyPosition';
import { HOME, NEAR_ME, WALK_KM } from './useSearch';

// A fix this close to the last one would give the same spaces.
const SAME_SPOT_M = 100;

/**
 * Moves the search to the user, at launch if it was there last, and on `follow()`. A fix that
 * comes after the user has searched elsewhere, or after `letGo()`, moves nothing.
 */
export function useFollowMe({ origin, setOrigin }) {
  const { position, status, locate } = useMyPosition();
  const latestOrigin = useLatest(origin);
  const isWanted = useRef(false);

  async function follow({ isLaunch = false } = {}) {
    isWanted.current = true;
    const from = latestOrigin.current;
    const reading = await locate();
    if (!isWanted.current || latestOrigin.current !== from) return reading;

    const { position: location } = reading;
    if (location) {
      const hasMoved = !from.location || distanceM(from.location, location) > SAME_SPOT_M;
      if (hasMoved || !isLaunch) setOrigin({ ...NEAR_ME, location, radiusKm: WALK_KM });
    } else if (reading.status === 'denied' && from.kind === 'me' && from.location) {
      setOrigin(HOME);
    }
    return reading;
  }

  const latestFollow = useLatest(follow);
  const needsFix = origin.kind === 'me' && !origin.location;
  const hasLaunched = useRef(false);
  useEffect(() => {
    const isDue = hasLaunched.current ? needsFix : latestOrigin.current.kind === 'me';
    hasLaunched.current = true;
    if (isDue) latestFollow.current({ isLaunch: true });
  }, [needsFix, latestFollow, latestOrigin]);

  return { position, status, follow, letGo: () => (isWanted.current = false) };
}
