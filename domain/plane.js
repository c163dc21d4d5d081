// Flat geometry, for areas the size of a town. Bounds are `{south, west, north, east}` in degrees.
import { EARTH_RADIUS_M } from './geo.js';

const M_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

/** Six decimals of a degree are a tenth of a metre. */
export const roundDegrees = (degrees) => Math.round(degrees * 1e6) / 1e6;

/** A flat map in metres east (x) and north (y) of `origin`. */
export function planeAround(origin) {
  const mPerLon = M_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    toXy: ({ lat, lon }) => ({
      x: (lon - origin.lon) * mPerLon,
      y: (lat - origin.lat) * M_PER_DEGREE,
    }),
    toPoint: ({ x, y }) => ({
      lat: roundDegrees(origin.lat + y / M_PER_DEGREE),
      lon: roundDegrees(origin.lon + x / mPerLon),
    }),
  };
}

export function boundsAround(centre, radiusM) {
  const { toPoint } = planeAround(centre);
  const low = toPoint({ x: -radiusM, y: -radiusM });
  const high = toPoint({ x: radiusM, y: radiusM });
  return { south: low.lat, west: low.lon, north: high.lat, east: high.lon };
}

/** The bounds that hold every point with `marginM` around it. */
export function boundsOf(points, marginM) {
  const boxes = points.map((point) => boundsAround(point, marginM));
  const furthest = (pick, side) => pick(...boxes.map((box) => box[side]));
  return {
    south: furthest(Math.min, 'south'),
    west: furthest(Math.min, 'west'),
    north: furthest(Math.max, 'north'),
    east: furthest(Math.max, 'east'),
  };
}

export const isInside = ({ lat, lon }, { south, west, north, east }) =>
  lat >= south && lat <= north && lon >= west && lon <= east;
