// What all of Stripe's routes share: errors, parameters, lists and expansion.

export class StripeRefusal extends Error {
  constructor(code, message, { status = 400, type = 'invalid_request_error', ...extra } = {}) {
    super(message);
    this.code = code;
    this.answer = { status, body: { error: { type, code, message, ...extra } } };
  }
}

export function required(params, param) {
  if (params[param]) return params[param];
  throw new StripeRefusal('parameter_missing', `Missing required param: ${param}.`, { param });
}

export function positiveInteger(value, param) {
  if (/^[1-9]\d*$/.test(value)) return Number(value);
  throw new StripeRefusal('parameter_invalid_integer', `Invalid integer: ${value}`, { param });
}

export function requireKroner(params) {
  if (required(params, 'currency') === 'nok') return;
  throw new StripeRefusal('parameter_invalid', 'The stand-in takes nok only.', {
    param: 'currency',
  });
}

/** Like Stripe, answers 404 for an id in the path and 400 for one in the parameter `param`. */
export function lookUp(books, kind, id, param) {
  const object = books.get(id);
  if (object?.object === kind && !object.deleted) return object;
  throw new StripeRefusal('resource_missing', `No such ${kind}: '${id}'`, {
    status: param ? 400 : 404,
    param: param ?? 'id',
  });
}

export const sumOf = (objects) => objects.reduce((sum, { amount }) => sum + amount, 0);

function isWithin(value, range) {
  if (typeof range !== 'object') return range === undefined || value === Number(range);
  const { gt = -Infinity, gte = -Infinity, lt = Infinity, lte = Infinity } = range;
  return value > Number(gt) && value >= Number(gte) && value < Number(lt) && value <= Number(lte);
}

/** How many of `objects`, which are oldest first, were made before the one with this id. */
function countBefore(books, objects, id) {
  const position = books.positionOf(id);
  let [low, high] = [0, objects.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (books.positionOf(objects[middle].id) < position) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** One page of a list, newest first. `filters` names the parameters that must equal a field. */
export function listOf(books, kind, params, filters) {
  const limit = positiveInteger(params.limit ?? 10, 'limit');
  if (limit > 100) throw new StripeRefusal('parameter_invalid_integer', 'limit is at most 100.');
  const wanted = filters.filter((name) => params[name]).map((name) => [name, params[name]]);
  const objects = books.all(kind, Object.fromEntries(wanted));
  const cursor = params.ending_before ?? params.starting_after;
  const matches = (object) =>
    object.id !== cursor &&
    !object.deleted &&
    isWithin(object.created, params.created) &&
    wanted.every(([name, value]) => object[name] === value);

  const step = params.ending_before ? 1 : -1;
  const from = cursor
    ? countBefore(books, objects, lookUp(books, kind, cursor, 'starting_after').id)
    : objects.length;
  const found = [];
  for (let i = step > 0 ? from : from - 1; objects[i] && found.length <= limit; i += step) {
    if (matches(objects[i])) found.push(objects[i]);
  }
  const data = found.slice(0, limit);
  if (step > 0) data.reverse();
  return { object: 'list', url: `/v1/${kind}s`, has_more: found.length > limit, data };
}

/** The routes that fetch one object of a kind, and a page of them. */
export const readRoutes = (books, kind, filters) => ({
  [`GET /v1/${kind}s`]: (params) => listOf(books, kind, params, filters),
  [`GET /v1/${kind}s/:id`]: (params, id) => lookUp(books, kind, id),
});

/** A copy of `value` with the id at a path such as `['data', 'latest_charge']` made an object. */
export function expand(books, value, [field, ...rest]) {
  if (Array.isArray(value)) return value.map((item) => expand(books, item, [field, ...rest]));
  const object = typeof value === 'string' ? (books.get(value) ?? value) : value;
  if (!field || !object?.[field]) return object;
  return { ...object, [field]: expand(books, object[field], rest) };
}
