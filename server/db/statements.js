import { isOutdatedStatement } from './errors.js';

// Edits make a statement for each set of changed columns, and each costs the database memory.
const MOST_PREPARED = 500;

// The best plan for a page depends on its size and on whose rows it holds. A kept plan knows
// neither, and may sort all of a large owner's rows.
const PAGE = /\b(limit|fetch first) \(?\$\d/;

/** Keeps statements prepared, since planning a look-up takes several times as long as running it. */
export function createStatements() {
  const names = new Map();
  let named = 0;

  function nameOf(text) {
    if (!names.has(text) && names.size < MOST_PREPARED) {
      names.set(text, PAGE.test(text) ? undefined : `s${named++}`);
    }
    return names.get(text);
  }

  return {
    async run(client, text, values) {
      try {
        return await client.query({ name: nameOf(text), text, values });
      } catch (error) {
        // Under new names, every connection prepares them again.
        if (isOutdatedStatement(error)) names.clear();
        throw error;
      }
    },
  };
}
