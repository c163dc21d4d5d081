import { planeAround, roundDegrees } from '../../domain/plane.js';
import { sqlBox } from './sqlBox.js';
import { houseNumber } from './present.js';
import { ADDRESSES_IN_BOX } from './reverse.js';

/** Each layer shows once the view's longer side is at most `spanM`. */
const LAYERS = {
  neighbourhoods: { spanM: 15_000 },
  streets: { spanM: 12_000, most: 800 },
  streetNames: { spanM: 5000, most: 60, namesAcross: 9 },
  addresses: { spanM: 900, most: 1000 },
  places: { most: 30, namesAcross: 6, candidates: 3000 },
};

function viewOf(bounds) {
  const { south, west, north, east } = bounds;
  const plane = planeAround({ lat: (south + north) / 2, lon: (west + east) / 2 });
  const corner = plane.toXy({ lat: north, lon: east });
  return {
    ...plane,
    box: sqlBox(bounds),
    spanM: 2 * Math.max(corner.x, corner.y),
    holds: ({ x, y }) => Math.abs(x) <= corner.x && Math.abs(y) <= corner.y,
  };
}

/** Keeps, in order, each name that has a spot clear of `taken` and of those already kept. */
function spreadOut(names, spotsOf, view, { most, namesAcross }, taken = []) {
  const gapM = view.spanM / namesAcross;
  const kept = [];
  const used = [...taken];
  const isClear = ({ x, y }) => used.every((spot) => Math.hypot(spot.x - x, spot.y - y) > gapM);
  for (const named of names) {
    if (kept.length === most) break;
    const spot = spotsOf(named).find(isClear);
    if (!spot) continue;
    kept.push({ named, spot });
    used.push(spot);
  }
  return kept;
}

async function placeNames(db, view) {
  const rows = await db.query(
    `select kind, name, lat, lon from places
     where kind in ('town', 'neighbourhood') and point(lon, lat) <@ $1::box and (kind = 'town' or $2)
     order by kind = 'town' desc, size desc, id limit $3`,
    [view.box, view.spanM <= LAYERS.neighbourhoods.spanM, LAYERS.places.candidates],
  );
  return spreadOut(rows, (row) => [view.toXy(row)], view, LAYERS.places).map(
    ({ named: { name, kind, lat, lon } }) => ({ name, kind, location: { lat, lon } }),
  );
}

/** The middles of a street's stretches in view, from the street's own middle outwards. */
function nameSpots({ lines }, view) {
  const spots = lines.flatMap((line) => {
    const points = line.map(([lat, lon]) => view.toXy({ lat, lon }));
    return points.slice(1).map((to, i) => ({
      x: (points[i].x + to.x) / 2,
      y: (points[i].y + to.y) / 2,
      angle: Math.round((Math.atan((points[i].y - to.y) / (to.x - points[i].x)) * 180) / Math.PI),
    }));
  });
  return spots
    .filter(view.holds)
    .map((spot, i, all) => ({ ...spot, offCentre: Math.abs(i - (all.length - 1) / 2) }))
    .sort((a, b) => a.offCentre - b.offCentre);
}

async function streetLayers(db, view, places) {
  if (view.spanM > LAYERS.streets.spanM) return { streets: [], streetNames: [] };
  const streets = await db.query(
    `select name, size, lines from places
     where kind = 'street' and bounds && $1::box and lines <> '[]'
     order by size desc, id limit $2`,
    [view.box, LAYERS.streets.most],
  );
  const toName = view.spanM <= LAYERS.streetNames.spanM ? streets : [];
  const taken = places.map(({ location }) => view.toXy(location));
  const named = spreadOut(
    toName,
    (street) => nameSpots(street, view),
    view,
    LAYERS.streetNames,
    taken,
  );
  return {
    streets,
    streetNames: named.map(({ named: { name }, spot }) => ({
      name,
      location: view.toPoint(spot),
      angle: spot.angle,
    })),
  };
}

async function addressPoints(db, view) {
  if (view.spanM > LAYERS.addresses.spanM) return [];
  const rows = await db.query(`${ADDRESSES_IN_BOX} order by a.letter, a.number limit $2`, [
    view.box,
    LAYERS.addresses.most,
  ]);
  return rows.map((row) => ({
    number: houseNumber(row),
    location: { lat: roundDegrees(row.lat), lon: roundDegrees(row.lon) },
  }));
}

/** What a map without tiles draws inside `{south, west, north, east}`. */
export async function backdrop(db, bounds) {
  const view = viewOf(bounds);
  const places = await placeNames(db, view);
  return {
    places,
    ...(await streetLayers(db, view, places)),
    addresses: await addressPoints(db, view),
  };
}
