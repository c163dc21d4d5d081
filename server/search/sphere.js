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

/** The box around points, as `{low, high}`. */
export function boxAround(points) {
  const low = { x: Infinity, y: Infinity, z: Infinity };
  const high = { x: -Infinity, y: -Infinity, z: -Infinity };
  for (const { x, y, z } of points) {
    low.x = Math.min(low.x, x);
    low.y = Math.min(low.y, y);
    low.z = Math.min(low.z, z);
    high.x = Math.max(high.x, x);
    high.y = Math.max(high.y, y);
    high.z = Math.max(high.z, z);
  }
  return { low, high };
}

export const leastGap = ({ x, y, z }, { low, high }) =>
  squared(
    Math.max(low.x - x, 0, x - high.x),
    Math.max(low.y - y, 0, y - high.y),
    Math.max(low.z - z, 0, z - high.z),
  );

export const greatestGap = ({ x, y, z }, { low, high }) =>
  squared(
    Math.max(x - low.x, high.x - x),
    Math.max(y - low.y, high.y - y),
    Math.max(z - low.z, high.z - z),
  );
