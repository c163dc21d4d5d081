import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { startCluster } from '../testing/cluster.js';
import { findChromium, findPostgres } from '../testing/programs.js';
import { ensureWebBuild, exportApp } from './expo.js';
import { binOf, inRoot, readJson, startNode, succeeded } from './programs.js';

const TEST_FOLDERS = ['domain', 'server', 'demo', 'cli', 'bench', 'testing', 'scripts'];
const USES_DATABASE = /^(server|demo|cli)[\\/]|\.pg\.test\.js$/;
const FILE_TIMEOUT_MS = 600_000;

const testFiles = () =>
  TEST_FOLDERS.flatMap((folder) =>
    readdirSync(inRoot(folder), { recursive: true })
      .filter((file) => file.endsWith('.test.js') && !file.includes('node_modules'))
      .map((file) => path.join(folder, file)),
  ).sort();

const check = (worked) => ({ passed: Number(worked), failed: Number(!worked), skipped: 0 });

/** The counts of a runner's report. One that exits badly has failed, whatever it counted. */
async function counted(runner, report, read) {
  const worked = await succeeded(runner);
  if (!existsSync(report)) return check(false);
  const counts = read(report);
  const isSound = worked && counts.passed > 0;
  return { ...counts, failed: counts.failed || Number(!isSound) };
}

function nodeTests(files, report, databaseUrl) {
  const args = [
    ...['--test', `--test-timeout=${FILE_TIMEOUT_MS}`],
    ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
    ...['--test-reporter=tap', `--test-reporter-destination=${report}`],
  ];
  const runner = startNode([...args, ...files], { env: { TEST_DATABASE_URL: databaseUrl } });
  return counted(runner, report, () => {
    const tap = readFileSync(report, 'utf8');
    const count = (name) => Number(RegExp(`^# ${name} (\\d+)$`, 'm').exec(tap)?.[1] ?? 0);
    return {
      passed: count('pass'),
      failed: count('fail') + count('cancelled'),
      skipped: count('skipped') + count('todo'),
    };
  });
}

const tool = async (name, ...args) => check(await succeeded(startNode([binOf(name), ...args])));

/**
 * In the order they run. `run(report)` may have a report written to that file, and gives
 * `{passed, failed, skipped}`. `lacks()` tells how to get a program that is missing.
 */
export const SUITES = {
  lint: { about: 'ESLint', run: () => tool('eslint', '.') },
  format: { about: 'Prettier', run: () => tool('prettier', '--check', '.') },
  node: {
    about: 'the rules, server and commands, on the embedded database',
    run: (report) =>
      nodeTests(
        testFiles().filter((file) => !file.endsWith('.pg.test.js')),
        report,
      ),
  },
  postgres: {
    about: 'the server and commands on a throwaway PostgreSQL, with races and several servers',
    lacks: () =>
      !findPostgres() &&
      'install PostgreSQL (apt-get install postgresql, or brew install postgresql) so that initdb is found',
    async run(report) {
      const cluster = await startCluster({ fsync: 'off' });
      try {
        return await nodeTests(
          testFiles().filter((file) => USES_DATABASE.test(file)),
          report,
          cluster.url,
        );
      } finally {
        await cluster.remove();
      }
    },
  },
  app: {
    about: "the app's screens under Jest, for iOS and Android",
    run(report) {
      const args = [binOf('jest'), '--ci', '--json', `--outputFile=${report}`];
      return counted(startNode(args, { cwd: inRoot('mobile') }), report, () => {
        const results = readJson(report);
        return {
          passed: results.numPassedTests,
          failed: results.numFailedTests + results.numRuntimeErrorTestSuites,
          skipped: results.numPendingTests + results.numTodoTests,
        };
      });
    },
  },
  ios: { about: 'expo export for iOS', run: () => exportApp('ios').then(check) },
  android: { about: 'expo export for Android', run: () => exportApp('android').then(check) },
  web: { about: 'expo export for web', run: () => ensureWebBuild().then(() => check(true)) },
  browser: {
    about: 'the whole product in Chromium',
    lacks: () =>
      !findChromium() &&
      'install Chromium or Chrome (apt-get install chromium), or set CHROMIUM_PATH',
    async run(report) {
      await ensureWebBuild();
      const args = [binOf('@playwright/test'), 'test', '--forbid-only', '--reporter=list,json'];
      const runner = startNode(args, { env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report } });
      return counted(runner, report, () => {
        const { expected, unexpected, flaky, skipped } = readJson(report).stats;
        return { passed: expected, failed: unexpected + flaky, skipped };
      });
    },
  },
};
