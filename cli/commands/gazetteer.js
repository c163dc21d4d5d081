async function importAddresses(sources, { demo, replace }) {
  const { withProduct } = await import('../context.js');
  const { importSources } = await import('../../server/gazetteer/import/index.js');
  const { addresses, withoutStreet, badRows } = await withProduct({ demo }, ({ db }) =>
    importSources(db, sources, {
      replace,
      baseUrl: process.env.KARTVERKET_URL || undefined,
      report: console.error,
    }),
  );
  console.log(`Addresses imported: ${addresses}`);
  if (withoutStreet > 0) console.log(`Properties left out for having no street: ${withoutStreet}`);
  if (badRows > 0) console.log(`Bad rows left out: ${badRows}`);
}

export function register(program) {
  program
    .command('gazetteer')
    .description('import addresses from files or from Kartverket')
    .argument('<source...>', 'a .zip, .gz or CSV file, a municipality (name or number), or norge')
    .option('--replace', 'remove every address that these sources do not hold')
    .option('--demo', 'use the database of `npm start`')
    .action(importAddresses);
}
