import { formatOre } from '../domain/format.js';
import { stay } from '../testing/world.js';
import { expect, expectText, press, test, testInBothLanguages } from './support/fixtures.js';
import { inspect } from './support/inspect.js';
import { dayName, field, openStep, pickDays } from './support/owner.js';

const DAYS = { nb: ['man', 'fre'], en: ['Mon', 'Fri'] };

async function scene(world, fields) {
  const owner = await world.owner();
  const space = await world.space(owner, fields);
  return { owner, space, saved: () => owner.get(`/api/spaces/${space.id}`) };
}

testInBothLanguages(
  'hours are edited day by day, and dates blocked by range',
  async ({ world, open, t, language }) => {
    const { owner, space, saved } = await scene(world, { windows: [] });
    const page = await open(owner, '/my-spaces');
    const [monday, friday] = DAYS[language];
    async function editHours(edit) {
      await press(page, t('owner.card.edit', space));
      await openStep(page, t, 'hours');
      await page.getByRole('button', { name: new RegExp(`^${monday}`) }).click();
      await press(page, t('owner.hours.add'));
      await edit();
      await press(page, t('common.save'));
      await expect(page).toHaveURL(/my-spaces$/);
    }

    await editHours(() => press(page, t('owner.hours.use')));
    expect((await saved()).windows).toEqual([{ weekday: 1, startMinute: 480, endMinute: 960 }]);

    await editHours(async () => {
      await page.getByLabel(t('owner.hours.closes', { number: 2 })).selectOption('06:00');
      await page.getByRole('checkbox', { name: friday }).click();
      await inspect(page, 'day-hours');
      await press(page, t('owner.hours.use'));
      await press(page, t('owner.blocked.add'));
      await pickDays(page, dayName(language, 10), dayName(language, 12));
      await inspect(page, 'block-dates');
      await press(page, t('owner.blocked.confirm'));
      await inspect(page, 'form-exceptions');
    });
    const { windows, blockedDates } = await saved();
    expect(
      windows.map((window) =>
        [window.weekday, window.startMinute / 60, window.endMinute / 60].join(' '),
      ),
    ).toEqual(['1 8 16', '1 18 24', '2 0 6', '5 8 16', '5 18 24', '6 0 6']);
    expect(blockedDates).toEqual(['2027-02-10', '2027-02-11', '2027-02-12']);
  },
);

test('"I need it today" blocks Oslo’s day in one tap, wherever the owner is', async ({
  world,
  open,
  t,
}) => {
  await world.setClock('2027-07-14 00:30');
  const { owner, saved } = await scene(world);
  for (const timezoneId of ['Europe/Oslo', 'America/Los_Angeles', 'Asia/Tokyo']) {
    const page = await open(owner, '/my-spaces', { timezoneId });
    await press(page, t('owner.card.needToday'));
    await expectText(page, t('owner.card.done.needToday'));
    expect((await saved()).blockedDates).toEqual(['2027-07-14']);
    await press(page, t('owner.card.openToday'));
    await expectText(page, t('owner.state.now.free'));
  }
});

testInBothLanguages(
  'a space is paused, resumed, duplicated and removed',
  async ({ world, open, t, language }) => {
    const { owner, space, saved } = await scene(world);
    const booking = await world.book(
      await world.driver(),
      space,
      stay('2027-02-03 10:00', '2027-02-03 13:00'),
    );
    const page = await open(owner, '/my-spaces');
    async function choose(action) {
      await press(page, t('owner.card.more', space));
      await press(page, t(`owner.card.${action}`));
    }

    await choose('pause');
    await press(page, t('owner.clash.drop'));
    expect((await saved()).active).toBe(true);
    await choose('pause');
    await press(page, t('owner.clash.refund', { amount: formatOre(6600, language) }), 'checkbox');
    await press(page, t('owner.clash.saveAndCancel', { count: 1 }));
    await expectText(page, t('owner.card.done.pause'));
    expect((await owner.get(`/api/bookings/${booking.id}`)).status).toBe('cancelled');
    await expect.poll(async () => (await world.money()).refundedOre).toBe(6600);
    await inspect(page, 'my-spaces-paused');
    await press(page, t('owner.card.resume'));
    await expectText(page, t('owner.state.now.free'));

    await choose('remove');
    await inspect(page, 'remove-space');
    await press(page, t('common.cancel'));
    await press(page, t('owner.card.duplicate'));
    await openStep(page, t, 'preview');
    await press(page, t('owner.form.publish'));
    await expectText(page, t('owner.form.published'));
    await press(page, t('owner.card.remove'));
    await press(page, t('common.remove'));
    const titles = async () => (await owner.get('/api/my-spaces')).items.map((item) => item.title);
    await expect.poll(titles).toEqual([t('owner.form.copyTitle', space)]);
  },
);

testInBothLanguages(
  'a stale form says what the other device changed, and does not undo it',
  async ({ world, open, t, allowFault }) => {
    allowFault(/409/);
    const { owner, space, saved } = await scene(world);
    const page = await open(owner, `/space-form?spaceId=${space.id}`);
    await openStep(page, t, 'about');
    await field(page, t, 'title').fill('Fra nettbrettet');
    await field(page, t, 'rules').fill('Ingen tilhenger.');
    const fromPhone = { title: 'Fra mobilen', blockedDates: ['2027-02-09'] };
    await owner.patch(`/api/spaces/${space.id}`, fromPhone);

    await press(page, t('common.save'));
    await expectText(page, t('owner.conflict.replaces', { fields: t('owner.fields.title') }));
    await inspect(page, 'form-conflict');
    expect(await saved()).toMatchObject({ ...fromPhone, rules: space.rules });
    await press(page, t('owner.conflict.keepTheirs'));
    await press(page, t('common.save'));
    await expectText(page, t('owner.saved'));
    expect(await saved()).toMatchObject({ ...fromPhone, rules: 'Ingen tilhenger.' });
  },
);
