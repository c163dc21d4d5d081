import path from 'node:path';
import { expect } from '@playwright/test';
import axe from 'axe-core';

export const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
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

/**
 * Checks the screen in front for WCAG 2.1 A and AA violations, and for clipped text at both phone
 * sizes. With SCREENSHOTS set to a folder, it also saves a picture at each size.
 */
export async function inspect(page, name) {
  const language = await page.getAttribute('html', 'lang');
  for (const size of [SMALL_PHONE, PHONE]) {
    await page.setViewportSize(size);
    if (process.env.SCREENSHOTS) {
      await page.waitForTimeout(500);
      await page.screenshot({
        path: path.join(process.env.SCREENSHOTS, `${name}.${language}.${size.width}.png`),
      });
    }
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(findBadTexts), { message: `${name}: clipped`, timeout: 5000 })
      .toEqual([]);
  }
  await expect
    .configure({ soft: true })
    .poll(() => findViolations(page), { message: `${name}: axe`, timeout: 20_000 })
    .toEqual([]);
}
