// Installs the package as a user would, from a tarball and from git, and books a space in each.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { chromium, expect } from '@playwright/test';
import { findChromium } from '../testing/programs.js';
import { createWorld, stay } from '../testing/world.js';
import { inRoot } from './programs.js';

// npm hands its scripts the settings of this project, which an empty folder would not have.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_|DATA_DIR$|DEMO_DATABASE_URL$)/.test(name),
  ),
);

const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 2] });

const SOURCES = {
  tarball(folder) {
    const [{ filename }] = JSON.parse(
      npm(inRoot(), 'pack', '--json', '--pack-destination', folder),
    );
    return path.join(folder, filename);
  },
  git: () => `git+${pathToFileURL(inRoot())}`,
};

async function withDemo(folder, work) {
  const options = { cwd: folder, env: { ...env, PORT: '0' }, stdio: ['ignore', 'pipe', 2] };
  // A process group of its own, since npx passes no signal on through its shell.
  const demo = spawn('npx', ['--no', 'naboplass', 'demo'], { ...options, detached: true });
  const ended = once(demo, 'close');
  const stop = () => process.kill(-demo.pid);
  process.once('SIGINT', stop);
  for await (const line of createInterface(demo.stdout)) {
    const url = /running at (\S+)/.exec(line)?.[1];
    if (!url) continue;
    return await work(url).finally(() => {
      process.off('SIGINT', stop);
      stop();
      return ended;
    });
  }
  throw new Error('The demo ended before it was ready.');
}

async function loadApp(url, executablePath) {
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage({ locale: 'en-GB' });
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await page.goto(url);
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible({ timeout: 60_000 });
    assert.deepEqual(errors, []);
  } finally {
    await browser.close();
  }
}

async function takePaidBooking(url) {
  const world = createWorld(url);
  await world.setClock('2040-02-01 12:00');
  const before = await world.money();
  const space = await world.space(await world.owner());
  const times = stay('2040-02-02 10:00', '2040-02-02 13:00');
  const { status, totalOre } = await world.book(await world.driver(), space, times);
  const chargedOre = (await world.money()).chargedOre - before.chargedOre;
  assert.deepEqual([status, totalOre, chargedOre], ['confirmed', 6600, 6600]);
}

const browserPath = findChromium();
assert.ok(browserPath, 'Install Chromium or Chrome, or set CHROMIUM_PATH.');

const scratch = mkdtempSync(path.join(tmpdir(), 'naboplass-package-'));
try {
  for (const [name, source] of Object.entries(SOURCES)) {
    const folder = path.join(scratch, name);
    mkdirSync(folder);
    // Without this, npm would install into a project that it finds further up.
    writeFileSync(path.join(folder, 'package.json'), '{}');
    console.log(`${name}: installing…`);
    npm(folder, 'install', '--no-audit', '--no-fund', source(scratch));
    await withDemo(folder, async (url) => {
      await loadApp(url, browserPath);
      await takePaidBooking(url);
    });
    console.log(`${name}: the app loads, and a booking was paid and confirmed`);
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
