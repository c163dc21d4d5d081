import { distanceM } from '../../domain/geo.js';
import { boundsAround } from '../../domain/plane.js';
import { sqlBox } from './sqlBox.js';
import { presentAddress, presentPlace } from './present.js';

const ADDRESS_REACH_M = 150;
const PLACE_REACH_M = 30_000;

/** The addresses inside the box `$1`, found through their streets' bounds. */
export const ADDRESSES_IN_BOX = `
  select a.* from places s cross join lateral (
    select * from addresses
    where town = s.town and street = s.name and point(lon, lat) <@ $1::box offset 0
  ) a
  where s.kind = 'street' and s.bounds && $1::box`;

const PLACES_IN_BOX = `
  select kind, name, town, municipality, lat, lon from places
  where kind in ('town', 'neighbourhood') and point(lon, lat) <@ $1::box`;

async function nearest(db, candidates, point, reachM) {
  const row = await db.one(
    `select * from (${candidates}) c
     order by (lat - $2) ^ 2 + ((lon - $3) * cosd($2)) ^ 2 limit 1`,
    [sqlBox(boundsAround(point, reachM)), point.lat, point.lon],
  );
  return row && distanceM(row, point) <= reachM ? row : null;
}

const nearestAddress = (db, point) => nearest(db, ADDRESSES_IN_BOX, point, ADDRESS_REACH_M);

async function nearestPlace(db, point) {
  const place = await nearest(db, PLACES_IN_BOX, point, PLACE_REACH_M);
  return place && presentPlace(place);
}

/** The address at a point, else the neighbourhood or town nearby, else null. */
export async function placeAt(db, point) {
  const address = await nearestAddress(db, point);
  const place = address ? presentAddress(address) : await nearestPlace(db, point);
  return place && { ...place, distanceM: Math.round(distanceM(place.location, point)) };
}

export async function describeArea(db, point) {
  const address = await nearestAddress(db, point);
  if (address) return `${address.street}, ${address.town}`;
  return (await nearestPlace(db, point))?.label ?? null;
}
