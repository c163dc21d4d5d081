import { norwegianTowns } from './geonames.js';

// GeoNames' table has no sizes, so these are put first on a map of the country. Largest first.
const CITIES = `Oslo Bergen Trondheim Stavanger Drammen Fredrikstad Kristiansand Tromsø Skien
  Ålesund Tønsberg Bodø Haugesund Arendal Hamar Lillehammer Molde Harstad Alta Narvik`.split(/\s+/);
const LARGEST_SIZE = 200_000;

const sizeOf = (name) =>
  CITIES.includes(name) ? Math.round(LARGEST_SIZE / (CITIES.indexOf(name) + 1)) : 0;

/** Stores the bundled towns, unless they are there already. */
export async function ensureTowns(db) {
  if ((await db.one('select has_towns from gazetteer_state')).hasTowns) return;
  const towns = (await norwegianTowns()).map((town) => ({ ...town, size: sizeOf(town.name) }));
  await db.query(
    `with first_time as (
       update gazetteer_state set has_towns = true, revision = revision + 1
       where not has_towns returning revision
     )
     insert into places (kind, name, municipality, size, lat, lon)
     select 'town', name, municipality, size, lat, lon
     from first_time, jsonb_populate_recordset(null::places, $1::jsonb)`,
    [JSON.stringify(towns)],
  );
}
