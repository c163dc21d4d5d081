import { isId } from '../../domain/schemas/fields.js';
import { isCalendarDate, parseInstant } from '../../domain/time.js';
import { RawJson } from './values.js';

const CHOICES = /^(role|when|status|order|scope|visibility|language|reason|decision|size|client)$/;

function kindOf(name, example) {
  if (name === 'cursor' || name === 'password') return name;
  if (CHOICES.test(name)) return 'choice';
  if (typeof example === 'number') return 'number';
  if (typeof example === 'boolean') return 'flag';
  if (typeof example === 'object') return Array.isArray(example) ? 'list' : 'object';
  if (isId(example)) return 'id';
  if (isCalendarDate(example)) return 'date';
  return parseInstant(example) === null ? 'text' : 'instant';
}

/** Every field of a good input, at any depth, as `{path, kind, example}`. */
export const fieldsOf = (input = {}, parents = []) =>
  Object.entries(input).flatMap(([name, example]) => {
    const path = [...parents, name];
    const children = typeof example === 'object' ? fieldsOf(example, path) : [];
    return [{ path, kind: kindOf(name, example), example }, ...children];
  });

export function replaced(input, [name, ...rest], value) {
  const copy = Array.isArray(input) ? [...input] : { ...input };
  copy[name] = rest.length > 0 ? replaced(input[name], rest, value) : value;
  return copy;
}

export function toJson(input) {
  let raw;
  const json = JSON.stringify(input, (_, value) => {
    if (!(value instanceof RawJson)) return value;
    raw = value.text;
    return '<raw>';
  });
  return raw ? json.replace('"<raw>"', () => raw) : json;
}

/** A list stands for a repeated parameter. */
export const toQuery = (input = {}) =>
  String(
    new URLSearchParams(
      Object.entries(input).flatMap(([name, values]) =>
        [values ?? []].flat().map((value) => [name, value]),
      ),
    ),
  );
