/**
 * One route's line in the access table.
 *
 * `by` is the rightful user in the scene, and `ok` the status that they get. `others` is the status
 * for every signed-in outsider, and `except` that for single ones. A signed-out visitor gets 401
 * under /api, and elsewhere `others`.
 *
 * `ask(scene)` gives `{params, query, body}`, making whatever the call uses up. `body` may be a
 * function of the caller. `spends` marks a route that changes who the outsiders are.
 */
export const row = (route, by, ok, others, ask = () => ({}), options = {}) => ({
  route,
  by,
  ok,
  others,
  ask,
  ...options,
});

/** A route that is open to everyone and answers with the caller's own data. */
export const own = (route, by, ok = 200, ask, options) => row(route, by, ok, ok, ask, options);

/** `ask` for a route whose `:id` is that of the thing that `pick` finds or makes. */
export const about =
  (pick, rest = {}) =>
  async (scene) => ({ params: { id: (await pick(scene)).id }, ...rest });
