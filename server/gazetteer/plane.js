import { EARTH_RADIUS_M } from '../../domain/geo.js';

const M_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

/** Six decimals of a degree are a tenth of a metre. */
export const roundDegrees = (degrees) => Math.round(degrees * 1e6) / 1e6;

/** A flat map in metres east (x) and north (y) of `origin`, true enough across a town. */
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

/** Bounds as PostgreSQL reads a `box`. */
export const sqlBox = ({ south, west, north, east }) => `(${west},${south}),(${east},${north})`;

export function boundsAround(centre, radiusM) {
  const { toPoint } = planeAround(centre);
  const low = toPoint({ x: -radiusM, y: -radiusM });
  const high = toPoint({ x: radiusM, y: radiusM });
  return { south: low.lat, west: low.lon, north: high.lat, east: high.lon };
}
