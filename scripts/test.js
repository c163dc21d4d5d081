import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SUITES } from './suites.js';
import { summarise } from './summary.js';

const asked = process.argv.slice(2);
if (!asked.every((name) => Object.hasOwn(SUITES, name))) {
  console.error('Usage: npm test [-- SUITE…]');
  for (const [name, { about }] of Object.entries(SUITES))
    console.error(`  ${name.padEnd(9)} ${about}`);
  process.exit(1);
}

async function runSuite(name, report) {
  const suite = SUITES[name];
  const lacks = suite.lacks?.();
  if (lacks) return { name, lacks, passed: 0, failed: 0, skipped: 1 };
  console.log(`\n=== ${name}: ${suite.about}`);
  const began = Date.now();
  const counts = await suite.run(report).catch((error) => {
    console.error(error);
    return { passed: 0, failed: 1, skipped: 0 };
  });
  return { name, ...counts, seconds: Math.round((Date.now() - began) / 1000) };
}

// Ctrl-C reaches the running suite too. This process stays to remove the suite's PostgreSQL.
let interrupted = false;
process.on('SIGINT', () => (interrupted = true));

const reports = mkdtempSync(path.join(tmpdir(), 'naboplass-reports-'));
const results = [];
for (const name of asked.length > 0 ? new Set(asked) : Object.keys(SUITES)) {
  if (!interrupted) results.push(await runSuite(name, path.join(reports, name)));
}
rmSync(reports, { recursive: true });

const { text, ok } = summarise(results, !['', '0', 'false'].includes(process.env.CI ?? ''));
console.log(`\n${text}`);
process.exitCode = ok && !interrupted ? 0 : 1;
