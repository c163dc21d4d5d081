import assert from 'node:assert/strict';
import { BOOKING_ROWS } from './bookingRows.js';
import { PEOPLE_ROWS } from './peopleRows.js';
import { SPACE_ROWS } from './spaceRows.js';

export const ROWS = [...PEOPLE_ROWS, ...SPACE_ROWS, ...BOOKING_ROWS];

/** `[method, path]` for a route such as `GET /api/spaces/:id`. */
export function fillRoute(route, params = {}) {
  const [method, pattern] = route.split(' ');
  const fill = (_, name) => params[name] ?? assert.fail(`no ${name}`);
  return [method, pattern.replace(/:(\w+)/g, fill)];
}

export function mountedRoutes({ features }) {
  const mounts = { api: '/api', direct: '/api', open: '' };
  return Object.values(features).flatMap((feature) =>
    Object.entries(mounts).flatMap(([kind, prefix]) =>
      [feature[kind] ?? []]
        .flat()
        .flatMap((router) => router.stack)
        .flatMap(({ route }) => {
          assert.ok(route, 'a feature mounts something that is not a route');
          return Object.keys(route.methods).map((m) => `${m.toUpperCase()} ${prefix}${route.path}`);
        }),
    ),
  );
}
