import path from 'node:path';
import { expect } from '@playwright/test';
import axe from 'axe-core';
import { withLargeText } from './largeText.js';

export const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const LEAST_SCROLL_AREA = 100;
const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Texts that are cut off or run past the screen's edge, and keys shown in place of texts. */
function findBadTexts() {
  const isDecoration = (element) => element.closest('.leaflet-container, [data-may-truncate]');
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.checkVisibility() && !isDecoration(element))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isCut = element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1;
      const isOutside = (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
      return isCut || isOutside || /^[a-z]+(\.\w+)+$|\{\{/.test(element.textContent);
    })
    .map((element) => element.textContent);
}

async function findViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (runOnly) => window.axe.run({ runOnly, resultTypes: ['violations'] }),
    WCAG,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`),
  );
}

/** Scrolling areas that the bars around them have squeezed too thin to read in. */
function findSqueezed(least) {
  return [...document.querySelectorAll('[tabindex="0"]')]
    .filter(
      (area) => area.checkVisibility() && /auto|scroll/.test(getComputedStyle(area).overflowY),
    )
    .filter(
      (area) => area.clientHeight > 0 && area.clientHeight < Math.min(least, area.scrollHeight),
    )
    .map((area) => `${area.clientHeight} high: ${area.textContent.slice(0, 60)}`);
}

const expectNone = (find, message, timeout = 5000) =>
  expect.configure({ soft: true }).poll(find, { message, timeout }).toEqual([]);

async function savePicture(page, name) {
  if (!process.env.SCREENSHOTS) return;
  await page.waitForTimeout(500);
  await page.screenshot({ path: path.join(process.env.SCREENSHOTS, `${name}.png`) });
}

async function checkLayout(page, name) {
  await savePicture(page, name);
  await expectNone(() => page.evaluate(findBadTexts), `${name}: clipped`);
  await expectNone(() => page.evaluate(findSqueezed, LEAST_SCROLL_AREA), `${name}: squeezed`);
}

/**
 * Checks the screen in front for WCAG 2.1 A and AA violations, and for clipped text at both phone
 * sizes and at 200% text size. With SCREENSHOTS set to a folder, it also saves a picture of each.
 */
export async function inspect(page, name) {
  const prefix = `${name}.${await page.getAttribute('html', 'lang')}`;
  await page.setViewportSize(SMALL_PHONE);
  await checkLayout(page, `${prefix}.${SMALL_PHONE.width}`);
  await withLargeText(page, () => checkLayout(page, `${prefix}.large`));
  await page.setViewportSize(PHONE);
  await checkLayout(page, `${prefix}.${PHONE.width}`);
  await expectNone(() => findViolations(page), `${name}: axe`, 20_000);
}
