import { randomBytes } from 'node:crypto';
import { closeSync, createReadStream, mkdirSync, openSync, writeSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** The fields by which objects are looked up. None changes after an object is made. */
const INDEXED = [
  'payment_intent',
  'charge',
  'source_transaction',
  'transfer_group',
  'transfer',
  'destination',
];

export const newId = (prefix) => `${prefix}_${randomBytes(12).toString('hex')}`;

async function openJournal(dataDir, replay) {
  mkdirSync(dataDir, { recursive: true });
  const file = path.join(dataDir, 'stripe-stand-in.jsonl');
  const descriptor = openSync(file, 'a');
  for await (const line of createInterface({ input: createReadStream(file) })) {
    // A line that a crash cut short lacks its full stop, and was never answered for.
    if (line.endsWith('\t.')) JSON.parse(line.slice(0, -2)).forEach(replay);
  }
  return {
    append: (objects) => writeSync(descriptor, `\n${JSON.stringify(objects)}\t.`),
    close: () => closeSync(descriptor),
  };
}

/** Every object the stand-in knows. With `dataDir`, each commit is one line of a journal there. */
export async function openBooks(dataDir) {
  const byId = new Map();
  const shelves = new Map();
  const positions = new Map();
  const changed = new Set();

  function shelve(name, object) {
    if (!shelves.has(name)) shelves.set(name, []);
    shelves.get(name).push(object);
  }

  function keep(object) {
    if (byId.has(object.id)) return Object.assign(byId.get(object.id), object);
    byId.set(object.id, object);
    positions.set(object.id, positions.size);
    shelve(object.object, object);
    for (const field of INDEXED) {
      if (object[field]) shelve(`${object.object} ${field} ${object[field]}`, object);
    }
    return object;
  }

  const journal = dataDir ? await openJournal(dataDir, keep) : null;

  return {
    get: (id) => byId.get(id),
    positionOf: (id) => positions.get(id),
    /** Adds an object, or changes one. */
    put(object, changes) {
      const kept = Object.assign(keep(object), changes);
      changed.add(kept);
      return kept;
    },
    /** Oldest first. An indexed field of `filter` narrows the objects; the rest are not applied. */
    all(kind, filter = {}) {
      const field = INDEXED.find((name) => filter[name]);
      return shelves.get(field ? `${kind} ${field} ${filter[field]}` : kind) ?? [];
    },
    commit() {
      if (changed.size > 0) journal?.append([...changed]);
      changed.clear();
    },
    close: () => journal?.close(),
  };
}
