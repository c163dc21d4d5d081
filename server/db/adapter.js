const camelNames = new Map();

function camelCase(column) {
  if (!camelNames.has(column)) {
    const name = column.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());
    camelNames.set(column, name);
  }
  return camelNames.get(column);
}

export function camelRow(row) {
  const renamed = {};
  for (const column in row) renamed[camelCase(column)] = row[column];
  return renamed;
}

function queryMethods(connection) {
  const query = async (sql, params = []) => (await connection.run(sql, params)).rows.map(camelRow);
  return {
    query,
    one: async (sql, params) => (await query(sql, params))[0],
    script: connection.script,
  };
}

/**
 * The one interface to both drivers. `query` gives rows with camelCase keys and `one` the first.
 * Inside `tx(work)` use only the handle that `work` is given: an outer query would wait for ever.
 */
export function createAdapter(driver) {
  return {
    ...queryMethods(driver),
    pool: driver.pool,
    close: driver.close,
    async tx(work) {
      const followUps = [];
      const result = await driver.transaction((connection) =>
        work({ ...queryMethods(connection), afterCommit: (action) => followUps.push(action) }),
      );
      for (const action of followUps) await action();
      return result;
    },
  };
}

const TYPE = { int8: 20, date: 1082, dateArray: 1182, numeric: 1700 };

/** Makes both drivers read big integers and decimals as numbers, and dates as `2027-07-14`. */
export const PARSERS = {
  [TYPE.int8]: Number,
  [TYPE.numeric]: Number,
  [TYPE.date]: (text) => text,
  [TYPE.dateArray]: (text) => text.match(/[\d-]+/g) ?? [],
};
