// Places are points on the unit sphere. The straight line between two of them orders them exactly
// as the great circle does, and needs no trigonometry. A "gap" is that line's length, squared.
import { EARTH_RADIUS_M } from '../../domain/geo.js';

const RADIANS_PER_DEGREE = Math.PI / 180;

export function onSphere({ lat, lon }) {
  const [north, east] = [lat * RADIANS_PER_DEGREE, lon * RADIANS_PER_DEGREE];
  const ring = Math.cos(north);
  return { x: ring * Math.cos(east), y: ring * Math.sin(east), z: Math.sin(north) };
}

const squared = (x, y, z) => x * x + y * y + z * z;

export const gapBetween = (a, b) => squared(a.x - b.x, a.y - b.y, a.z - b.z);
export const gapOfKm = (km) => (2 * Math.sin((km * 500) / EARTH_RADIUS_M)) ** 2;
export const metresOfGap = (gap) => 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(gap) / 2);

// A box is its lowest x, y and z, then its highest.
export function boxAround(points) {
  const box = [Infinity, Infinity, Infinity, -Infinity, -Infinity, -Infinity];
  for (const { x, y, z } of points) {
    box[0] = Math.min(box[0], x);
    box[1] = Math.min(box[1], y);
    box[2] = Math.min(box[2], z);
    box[3] = Math.max(box[3], x);
    box[4] = Math.max(box[4], y);
    box[5] = Math.max(box[5], z);
  }
  return box;
}

export const cornersOf = (box) => [
  { x: box[0], y: box[1], z: box[2] },
  { x: box[3], y: box[4], z: box[5] },
];

const outside = (value, low, high) => Math.max(low - value, 0, value - high);
const toFarEnd = (value, low, high) => Math.max(value - low, high - value);

export const leastGap = ({ x, y, z }, box) =>
  squared(outside(x, box[0], box[3]), outside(y, box[1], box[4]), outside(z, box[2], box[5]));

export const greatestGap = ({ x, y, z }, box) =>
  squared(toFarEnd(x, box[0], box[3]), toFarEnd(y, box[1], box[4]), toFarEnd(z, box[2], box[5]));
