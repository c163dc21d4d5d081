// Column names come from our own code and schemas; only values come from users.
const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

function split(row) {
  const entries = Object.entries(row).filter(([, value]) => value !== undefined);
  return {
    columns: entries.map(([name]) => `"${snakeCase(name)}"`),
    values: entries.map(([, value]) => value),
  };
}

/** Inserts camelCase fields, leaving undefined ones to their defaults, and gives the row. */
export function insertRow(db, table, row) {
  const { columns, values } = split(row);
  const places = values.map((_, i) => `$${i + 1}`);
  return db.one(`insert into ${table} (${columns}) values (${places}) returning *`, values);
}

/** Sets the defined fields of one row, and gives the row. */
export function updateRow(db, table, id, changes) {
  const { columns, values } = split(changes);
  if (columns.length === 0) return db.one(`select * from ${table} where id = $1`, [id]);
  const assignments = columns.map((column, i) => `${column} = $${i + 2}`);
  return db.one(`update ${table} set ${assignments} where id = $1 returning *`, [id, ...values]);
}
