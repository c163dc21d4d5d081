import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { after } from 'node:test';
import Ajv from 'ajv';

/** One of Stripe's reference files from ../shared/stripe, or null where that folder is absent. */
export function stripeReference(name) {
  const file = new URL(`../../shared/stripe/${name}.json`, import.meta.url);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null;
}

const text = { type: 'string' };
const instant = { type: 'number' };
const range = {
  type: 'object',
  properties: { gt: instant, gte: instant, lt: instant, lte: instant },
  additionalProperties: false,
};
const only = (properties) => ({
  type: 'object',
  properties: { expand: { type: 'array', items: text }, ...properties },
  additionalProperties: false,
});
const paging = { limit: { type: 'number' }, starting_after: text, ending_before: text };
const listOf = (filters) => only({ ...paging, created: { anyOf: [instant, range] }, ...filters });

/** Calls that the reference has no schema for, as the SDK's declarations give them. */
const FROM_DECLARATIONS = {
  'GET /v1/payment_intents': listOf({ customer: text }),
  'GET /v1/charges': listOf({ customer: text, payment_intent: text, transfer_group: text }),
  'GET /v1/charges/:id': only({}),
  'GET /v1/customers': listOf({ email: text }),
  'GET /v1/customers/:id': only({}),
  'GET /v1/disputes': listOf({ charge: text, payment_intent: text }),
  'GET /v1/disputes/:id': only({}),
  'GET /v1/transfers/:id': only({}),
  'GET /v1/transfers/:id/reversals': only(paging),
};

const reference = stripeReference('request-params');
const schemas = { ...FROM_DECLARATIONS };
for (const [operation, schema] of Object.entries(reference?.operations ?? {})) {
  schemas[operation.replace(/\{\w+\}/, ':id')] = schema;
}

const QUICK = { strict: false, validateSchema: false, code: { optimize: false } };
// Every value in a v1 form is text, while v2 bodies are JSON.
const forms = new Ajv({ ...QUICK, coerceTypes: true });
const json = new Ajv(QUICK);

/** What is wrong with a request to Stripe, or null. */
export function requestFault({ operation, params }) {
  if (!schemas[operation]) return `${operation}: no schema`;
  const ajv = operation.includes('/v1/') ? forms : json;
  if (ajv.validate(schemas[operation], structuredClone(params))) return null;
  return `${operation}: ${JSON.stringify(ajv.errors)}`;
}

/** Gives `{checked, faults}`, which follow the requests that reach the stand-in from now on. */
export function watchStripeRequests({ requests }) {
  const seen = { checked: 0, faults: new Set() };
  if (!reference || !requests) return seen;
  requests.on('request', (request) => {
    const fault = requestFault(request);
    if (fault) seen.faults.add(fault);
    seen.checked += 1;
  });
  return seen;
}

/** Fails the test file if the stand-in is sent a request that Stripe's schemas do not allow. */
export function checkStripeRequests(standIn) {
  const { faults } = watchStripeRequests(standIn);
  after(() => assert.deepEqual([...faults], []));
}
