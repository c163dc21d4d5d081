// Works out a post town's streets, postcodes and areas from its addresses.
import { streetShape } from './streetShape.js';

const STREETS_AT_A_TIME = 200;
const SAME_TOWN_DEGREES = 0.3;

// The median lies among the houses, where the mean may lie in a fjord.
const AREAS = `
  with areas as (
    select area.kind, area.name, count(*) as size,
      mode() within group (order by municipality collate "C") as municipality,
      percentile_disc(0.5) within group (order by lat) as lat,
      percentile_disc(0.5) within group (order by lon) as lon
    from addresses cross join lateral (values
      ('town', town),
      ('postcode', postcode),
      ('neighbourhood', nullif(neighbourhood, town)),
      ('neighbourhood', nullif(nullif(nullif(settlement, town), municipality), neighbourhood))
    ) area (kind, name)
    where town = $1 and area.name is not null
    group by area.kind, area.name
  ), bundled as (
    update places p set size = greatest(p.size, areas.size) from areas
    where p.town is null and p.name = areas.name
      and point(p.lon, p.lat) <-> point(areas.lon, areas.lat) < ${SAME_TOWN_DEGREES}
    returning p.name
  )
  insert into places (kind, name, town, municipality, size, lat, lon)
  select kind, name, $1, municipality, size, lat, lon from areas
  where name not in (select name from bundled)`;

const STREETS = `
  select street as name, min(municipality) as municipality,
    json_agg(json_build_array(number, lat, lon)) as houses
  from addresses where town = $1 and street > $2
  group by street order by street limit ${STREETS_AT_A_TIME}`;

function streetRow({ name, municipality, houses }) {
  const points = houses.map(([number, lat, lon]) => ({ number, lat, lon }));
  return { name, municipality, size: points.length, ...streetShape(points) };
}

async function deriveStreets(tx, town) {
  let page = [];
  do {
    page = await tx.query(STREETS, [town, page.at(-1)?.name ?? '']);
    await tx.query(
      `insert into places (kind, name, town, municipality, size, lat, lon, bounds, lines)
       select 'street', name, $1, municipality, size, lat, lon, bounds, lines
       from json_populate_recordset(null::places, $2::json)`,
      [town, JSON.stringify(page.map(streetRow))],
    );
  } while (page.length === STREETS_AT_A_TIME);
}

export async function deriveTown(tx, town) {
  await tx.query('delete from places where town = $1', [town]);
  await tx.query(AREAS, [town]);
  await deriveStreets(tx, town);
}
