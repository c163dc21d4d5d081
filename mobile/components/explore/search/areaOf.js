import { distanceM } from '@naboplass/domain/geo';
import { MAX_RADIUS_KM } from '@naboplass/domain/schemas/search';

/** The origin that covers a map's view. `seenKm` stays as it is if a near miss widens the search. */
export function areaOf({ centre, bounds }) {
  const cornerM = distanceM(centre, { lat: bounds.north, lon: bounds.east });
  const radiusKm = Math.min(MAX_RADIUS_KM, Math.ceil(cornerM / 100) / 10);
  return { kind: 'area', location: centre, radiusKm, seenKm: radiusKm };
}
