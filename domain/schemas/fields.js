// The building blocks of every input schema. A failed check's message is a reason code.
import * as yup from 'yup';
import { invalid } from '../refusal.js';
import { isCalendarDate, parseInstant } from '../time.js';

yup.setLocale({
  mixed: {
    default: 'invalid',
    required: 'required',
    defined: 'required',
    notNull: 'required',
    notType: 'invalid',
    oneOf: 'invalid',
  },
  string: { min: 'too_short', max: 'too_long', matches: 'invalid' },
  number: { min: 'too_small', max: 'too_large', integer: 'not_whole' },
  array: { min: 'too_few', max: 'too_many' },
});

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
export const isId = (value) => typeof value === 'string' && UUID.test(value);

// PostgreSQL stores neither NUL nor half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\p{Cs}]/u;

const optionalTest = (holds) => (value) => value == null || holds(value);

// Yup's own coercion reads `[1]` as true, and throws on an object with a `toString` key.
const uncoerced = (schema) => Object.assign(schema, { transforms: [] });

const exactString = () => uncoerced(yup.string());

export const text = (maxLength) =>
  exactString()
    .transform((value) => (typeof value === 'string' ? value.trim() : value))
    .max(maxLength)
    .test(
      'storable',
      'invalid',
      optionalTest((value) => !UNSTORABLE.test(value)),
    );

/** A name or the like. Pasted line breaks become spaces, so it cannot pose as several lines. */
export const line = (maxLength) =>
  text(maxLength).transform((value) =>
    typeof value === 'string' ? value.replace(/[\t\n\r\u0085\u2028\u2029]+/g, ' ') : value,
  );

/** Text that may be left out. Null is the same as blank. */
export const note = (maxLength) => text(maxLength).transform((value) => value ?? '');

export const id = () => exactString().test('id', 'invalid', optionalTest(isId));
export const oneOf = (values) => exactString().oneOf(values);

const SPELT_FLAGS = new Map(Object.entries({ true: true, 1: true, false: false, 0: false }));

/** True or false, or their spelling in a query string. */
export const flag = () =>
  uncoerced(yup.boolean()).transform((value) => SPELT_FLAGS.get(value) ?? value);

export const list = (item, maxLength) => {
  // An overlong list is cut before its items are checked, so that it is refused quickly.
  const cut = (value) => (Array.isArray(value) ? value.slice(0, maxLength + 1) : value);
  return yup
    .array(item)
    .transform((value) => cut(value ?? []))
    .max(maxLength);
};

// PostgreSQL's arithmetic fails on underflow, so a number this small counts as zero.
const NEGLIGIBLE = 1e-12;

/** A number, or its digits as in a query string or a form, where a decimal comma is fine. */
export const decimal = (min, max) =>
  uncoerced(yup.number())
    .transform((_, original) =>
      typeof original === 'string' && /^\s*-?\d+([.,]\d+)?(e-\d+)?\s*$/.test(original)
        ? Number(original.replace(',', '.'))
        : original,
    )
    .transform((value) => (typeof value === 'number' && Math.abs(value) < NEGLIGIBLE ? 0 : value))
    .min(min)
    .max(max);

export const integer = (min, max) => decimal(min, max).integer();

/** An ISO 8601 instant with an offset, as a Date. A query string makes a space of a bare `+`. */
export const instant = () =>
  yup
    .mixed((value) => value instanceof Date)
    .transform((value) => {
      if (typeof value !== 'string') return value;
      const ms = parseInstant(value.replace(/ (?=\d\d:\d\d$)/, '+'));
      return ms === null ? value : new Date(ms);
    })
    .typeError('not_an_instant');

export const calendarDate = () =>
  exactString().test('date', 'not_a_date', optionalTest(isCalendarDate));

/** An object with these fields alone. Unknown keys are dropped before yup looks them up. */
export const record = (shape) =>
  yup
    .object(shape)
    .transform((value, _, schema) =>
      schema.isType(value) && value
        ? Object.fromEntries(
            Object.entries(value).filter(([key]) => Object.hasOwn(schema.fields, key)),
          )
        : value,
    )
    .default(undefined);

export const point = () =>
  record({ lat: decimal(-85, 85).required(), lon: decimal(-180, 180).required() });

class Unreadable {
  constructor(reason) {
    this.reason = reason;
  }
}

const MAX_TYPED_LENGTH = 254;

/** Lets `schema` take what people type, through one of the readers in typed.js. Blank is null. */
export function typed(read, schema) {
  return schema
    .transform((value, original) => {
      if (typeof original !== 'string') return value;
      if (original.trim() === '') return null;
      if (original.length > MAX_TYPED_LENGTH) return new Unreadable('too_long');
      const result = read(original);
      return result.reason ? new Unreadable(result.reason) : result.value;
    })
    .typeError(({ value }) => (value instanceof Unreadable ? value.reason : 'invalid'));
}

/** The input as the schema reads it, or an `invalid` refusal that names each bad field. */
export function parse(schema, input, context) {
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      disableStackTrace: true,
      context,
    });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    const fields = {};
    for (const fault of error.inner) fields[fault.path || 'body'] ??= fault.errors[0];
    throw invalid(fields);
  }
}
