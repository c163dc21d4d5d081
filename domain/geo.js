export const EARTH_RADIUS_M = 6_371_008.8;
export const OSLO_CENTRE = { lat: 59.9139, lon: 10.7522 };

const radians = (degrees) => (degrees * Math.PI) / 180;

/** Great-circle metres between two `{lat, lon}` points. */
export function distanceM(a, b) {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const isWithinKm = (point, centre, radiusKm) => distanceM(point, centre) <= radiusKm * 1000;
