// Bounds are `{south, west, north, east}` in degrees.
import { EARTH_RADIUS_M } from '@naboplass/domain/geo';

const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export function boundsAround({ lat, lon }, radiusM) {
  const high = radiusM / METRES_PER_DEGREE;
  const wide = high / Math.cos((lat * Math.PI) / 180);
  return { south: lat - high, west: lon - wide, north: lat + high, east: lon + wide };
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
