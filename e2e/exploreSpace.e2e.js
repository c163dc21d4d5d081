import { stay } from '../testing/world.js';
import { kroner } from './support/booking.js';
import { cardOf, listSpaces } from './support/explore.js';
import { expect, expectText, press, test, testInBothLanguages } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

const bookButton = (page, t) =>
  page.getByRole('button', { name: t('explore.space.book'), exact: true });

testInBothLanguages(
  'acceptance check 5: Book is disabled with a height message for a vehicle that is too high',
  async ({ world, open, t }) => {
    await listSpaces(world, [{ title: 'Lav kjeller', maxHeightCm: 200, maxLengthCm: 520 }]);
    const driver = await world.driver('Dina', { heightCm: 210 });
    await driver.post('/api/vehicles', { plate: 'EV54321', lengthCm: 400, heightCm: 200 });
    const page = await open(driver);
    await expectText(page, t('explore.misses.vehicle_too_high', { cm: 10 }));
    await cardOf(page, 'Lav kjeller').click();
    await expectText(page, t('explore.space.vehicle_too_high', { sizeCm: 210, limitCm: 200 }));
    await expect(bookButton(page, t)).toBeDisabled();
    await inspect(page, 'space-too-low');

    await page.getByRole('combobox', { name: t('vehicles.vehicle') }).selectOption({ index: 1 });
    await expectText(page, t('explore.space.fits'));
    await expect(bookButton(page, t)).toBeEnabled();
  },
);

testInBothLanguages(
  'the calendar shows the middle day of a long booking as taken, and a day picks a stay',
  async ({ world, open, t }) => {
    const [space] = await listSpaces(world, [{ blockedDates: ['2027-02-06'] }]);
    await world.book(
      await world.driver('Bjørn'),
      space,
      stay('2027-02-02 15:00', '2027-02-04 11:00'),
    );
    const wanted = new URLSearchParams(stay('2027-02-04 09:00', '2027-02-04 12:00'));
    const page = await open(await world.driver(), `/spaces/${space.id}?${wanted}`);
    const week = page.getByRole('group', { name: /1\.? feb.*7\.? feb/i });
    await expect(week.locator('> *')).toHaveText([
      /12:05–24:00$/,
      /00:00–15:00$/,
      new RegExp(`3\\.? feb\\.?${t('explore.calendar.taken')}$`, 'i'),
      /11:00–24:00$/,
      new RegExp(t('explore.calendar.allDay')),
      new RegExp(t('explore.calendar.closed')),
      new RegExp(t('explore.calendar.allDay')),
    ]);
    await expectText(page, t('explore.space.notFree'));
    await expect(bookButton(page, t)).toBeDisabled();
    await week.scrollIntoViewIfNeeded();
    await inspect(page, 'space-calendar');

    await page.getByRole('button', { name: /4\.? feb.*11:00–14:00/i }).click();
    await expect(bookButton(page, t)).toBeEnabled();
    await press(page, t('explore.calendar.next'));
    await page.getByRole('button', { name: /10\.? feb\.?: /i }).click();
    await bookButton(page, t).click();
    await expect(page).toHaveURL(/\/book\/.*start=2027-02-10T10/);
    await expectText(page, kroner(66));
  },
);

test('a space is reported and its owner blocked from Space detail', async ({
  world,
  open,
  allowFault,
  t,
}) => {
  allowFault(/404/);
  await listSpaces(world, [{ title: 'Garasjeplass' }]);
  const page = await open(await world.driver());
  await cardOf(page, 'Garasjeplass').click();
  await press(page, t('explore.space.report'));
  await press(page, t('community.report.reasons.spam'), 'radio');
  await press(page, t('community.report.send'));
  await expectText(page, t('community.report.sent'));
  await press(page, t('explore.space.block', { name: 'Ola Owner' }));
  await press(page, t('community.block.confirm'));
  await expectText(page, t('explore.results.count', { count: 0 }));
});
