import { OSLO_CENTRE } from '../../domain/geo.js';
import { parse } from '../../domain/schemas/fields.js';
import {
  mapBoundsSchema,
  placeQuerySchema,
  reverseQuerySchema,
} from '../../domain/schemas/places.js';
import { createRouter } from '../http/router.js';
import { backdrop } from './backdrop.js';
import { placeAt } from './reverse.js';
import { createSuggester } from './suggest/index.js';

export function placeRoutes(db) {
  const suggest = createSuggester(db);
  return createRouter()
    .get('/places', async (req, res) => {
      const { q, lat, lon, limit } = parse(placeQuerySchema, req.query);
      const centre = lat === undefined ? OSLO_CENTRE : { lat, lon };
      res.json({ items: await suggest(q, centre, limit), nextCursor: null });
    })
    .get('/places/reverse', async (req, res) => {
      res.json({ place: await placeAt(db, parse(reverseQuerySchema, req.query)) });
    })
    .get('/places/backdrop', async (req, res) => {
      res.json(await backdrop(db, parse(mapBoundsSchema, req.query)));
    });
}
