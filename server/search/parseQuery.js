import { parse } from '../../domain/schemas/fields.js';

const OPTIONS = { disableStackTrace: true };

/**
 * `parse` for a flat schema without rules across fields. Yup spends as long on a field that is
 * absent as on one that is given, so the absent ones are worked out once, here.
 */
export function createQueryParser(schema) {
  const fields = new Map(Object.entries(schema.fields));
  const defaults = Object.fromEntries(
    [...fields].map(([name, field]) => [name, field.getDefault()]),
  );
  const required = [...fields.keys()].filter((name) => !fields.get(name).isValidSync(undefined));

  return (query) => {
    if (!required.every((name) => name in query)) return parse(schema, query);
    const values = { ...defaults };
    try {
      for (const name in query) {
        if (fields.has(name)) values[name] = fields.get(name).validateSync(query[name], OPTIONS);
      }
    } catch {
      return parse(schema, query);
    }
    return values;
  };
}
