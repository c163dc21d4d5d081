import { OSLO_CENTRE } from '../../domain/geo.js';
import { expect, press } from './fixtures.js';

const FEBRUARY = { nb: '. februar', en: ' February' };

/** A day of February 2027 as the calendars name it. */
export const dayName = (language, day) => `${day}${FEBRUARY[language]} 2027`;

export const calendarDay = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name},`) });

/** An open marketplace that someone else runs, with one address in it. */
export async function neighbourhood(world) {
  await world.product.features.gazetteer.addAddresses([
    { street: 'Storgata', number: 12, postcode: '0155', post_town: 'Oslo', ...OSLO_CENTRE },
  ]);
  return world.marketplace(await world.user('Astrid Admin'));
}

export const field = (page, t, name) =>
  page.getByLabel(t(`owner.fields.${name}`), { exact: true }).filter({ visible: true });

export async function chooseAddress(page, t) {
  await field(page, t, 'address').fill('storgata 12');
  await page.getByText('0155 Oslo').first().click();
  await expect(page.getByRole('radio', { name: 'Sentrum', checked: true })).toBeVisible();
}

export const openStep = (page, t, step) => press(page, t(`owner.steps.${step}.name`), 'tab');

export async function addPhotos(page, t, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('owner.photos.add') }).click();
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'image/jpeg' })),
  );
}

export async function pickDays(page, first, last) {
  for (const name of [first, last]) await press(page, name, 'checkbox');
}
