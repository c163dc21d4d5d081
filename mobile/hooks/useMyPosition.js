import * as Location from 'expo-location';
import { useCallback, useEffect, useState } from 'react';

const SLOW_FIX_MS = 12_000;
const RECENT_FIX_MS = 60_000;

function currentFix() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, SLOW_FIX_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      maximumAge: RECENT_FIX_MS,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function readPosition(getPermission) {
  try {
    const { status } = await getPermission();
    if (status !== 'granted') return { status: 'denied', position: null };
    const { coords } = await currentFix();
    return { status: 'found', position: { lat: coords.latitude, lon: coords.longitude } };
  } catch {
    return { status: 'unavailable', position: null };
  }
}

/**
 * The device's `position`, if the user has allowed it. Only `locate()` asks for permission; it
 * gives `{status, position}`. The status is `locating`, `found`, `denied` or `unavailable`.
 */
export function useMyPosition() {
  const [reading, setReading] = useState();

  useEffect(() => {
    readPosition(Location.getForegroundPermissionsAsync).then((quiet) =>
      setReading((asked) => asked ?? quiet),
    );
  }, []);

  const locate = useCallback(async () => {
    setReading((last) => ({ position: last?.position, status: 'locating' }));
    const next = await readPosition(Location.requestForegroundPermissionsAsync);
    setReading(next);
    return next;
  }, []);

  return { position: reading?.position ?? null, status: reading?.status ?? 'locating', locate };
}
