import sharp from 'sharp';
import { formatOre } from '../domain/format.js';
import { OSLO_CENTRE } from '../domain/geo.js';
import { MAX_PHOTO_BYTES } from '../domain/schemas/space.js';
import { plainPhoto, sidewaysPhoto } from '../testing/photos.js';
import { stay } from '../testing/world.js';
import { confirmAndPay, summaryPath } from './support/booking.js';
import { expect, expectText, press, test, testInBothLanguages } from './support/fixtures.js';
import { inspect } from './support/inspect.js';
import {
  addPhotos,
  calendarDay,
  chooseAddress,
  dayName,
  field,
  neighbourhood,
  openStep,
  pickDays,
} from './support/owner.js';

const FINISH_SET_UP = { nb: 'Fullfør oppsettet', en: 'Finish set-up' };
const AT_CENTRE = {
  geolocation: { latitude: OSLO_CENTRE.lat, longitude: OSLO_CENTRE.lon },
  permissions: ['geolocation'],
};

const photo = (page, t, number) =>
  page.getByRole('img', { name: t('owner.photos.numbered', { number }) });

async function onlySpaceOf(owner) {
  const [{ id }] = (await owner.get('/api/my-spaces')).items;
  return owner.get(`/api/spaces/${id}`);
}

async function listPaidSpace(page, { t, language }) {
  const next = () => press(page, t('common.continue'));
  await press(page, t('owner.add'));
  await chooseAddress(page, t);
  await inspect(page, 'form-place');
  await next();

  await field(page, t, 'title').fill('Garasje i Storgata');
  await field(page, t, 'maxHeightCm').fill('2,1 m');
  await field(page, t, 'rules').fill('Rygg inn.');
  await field(page, t, 'accessNote').fill('Port 2580');
  await inspect(page, 'form-about');
  await next();

  await press(page, t('owner.hours.presets.atWork'), 'radio');
  await inspect(page, 'form-hours');
  await press(page, t('owner.away.add'));
  await pickDays(page, dayName(language, 8), dayName(language, 28));
  await inspect(page, 'form-away');
  await press(page, t('owner.away.confirm'));
  await expect(page.getByRole('button', { name: / 8\.? feb.* 28\.? feb\.?$/i })).toBeVisible();
  await next();

  await field(page, t, 'priceOrePerHour').fill('19,95');
  await expectText(page, formatOre(2195, language));
  await press(page, t('owner.fields.instantBook'), 'switch');
  await inspect(page, 'form-price');
  await press(page, t('owner.setUpPayouts'));
  await press(page, t('money.payouts.start'));
  await press(page, FINISH_SET_UP[language]);
  await press(page, t('money.payouts.done'));
  await expect(field(page, t, 'priceOrePerHour')).toHaveValue('19,95');
  await next();

  const plain = await plainPhoto(800, 600).toBuffer();
  await addPhotos(page, t, { 'bay.jpg': plain, 'gate.jpg': await sidewaysPhoto() });
  await press(page, t('owner.photos.moveEarlier', { number: 2 }));
  await inspect(page, 'form-photos');
  await next();
  await expectText(page, 'Rygg inn.');
  await inspect(page, 'form-preview');
  await press(page, t('owner.form.publish'));
  await expectText(page, t('owner.card.thisMonth'));
}

testInBothLanguages(
  'a new owner lists a paid space, accepts a booking, is warned of a clash and is paid',
  async ({ world, open, t, language }) => {
    await neighbourhood(world);
    const [owner, driver] = [await world.user('Ola Nordmann'), await world.driver()];
    await owner.patch('/api/me', { language });
    const page = await open(owner, '/my-spaces');
    await expectText(page, t('owner.emptyTitle'));
    await inspect(page, 'my-spaces-empty');
    await listPaidSpace(page, { t, language });

    const space = await onlySpaceOf(owner);
    expect(space).toMatchObject({
      address: 'Storgata 12, Oslo',
      priceOrePerHour: 1995,
      maxHeightCm: 210,
      accessNote: 'Port 2580',
      windows: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, startMinute: 480, endMinute: 960 })),
      openPeriods: [stay('2027-02-08 00:00', '2027-03-01 00:00')],
    });
    const headers = { Authorization: `Bearer ${driver.token}` };
    const cover = await (await fetch(world.url + space.photos[0], { headers })).arrayBuffer();
    const { width, height, exif } = await sharp(cover).metadata();
    expect([width, height, exif]).toEqual([1200, 1600, undefined]);

    const overnight = stay('2027-02-12 18:00', '2027-02-13 09:00');
    await confirmAndPay(await open(driver, summaryPath(space, overnight)), t);
    await expectText(page, t('owner.pending.title'));
    await inspect(page, 'my-spaces-pending');
    await press(page, t('bookings.accept'));
    await expectText(page, /EL\s12345/);
    await inspect(page, 'my-spaces');

    await page.getByRole('button', { name: space.address }).click();
    await calendarDay(page, dayName(language, 13)).click();
    await press(page, t('owner.calendar.block'));
    await expectText(page, t('owner.clash.title', { count: 1 }));
    await inspect(page, 'clash');
    await press(page, t('owner.clash.saveAndKeep'));
    await expect(page.getByRole('button', { name: t('owner.calendar.unblock') })).toBeEnabled();
    await expectText(page, t('owner.clash.reasons.closed'));
    await inspect(page, 'space-calendar');

    await world.setClock('2027-02-14 09:00');
    const { transferredOre } = await world.money();
    expect(transferredOre).toBe(15 * 1995);
    await page.goto('/my-spaces');
    await expectText(page, formatOre(transferredOre, language));
    await press(page, t('owner.shortcuts.Earnings'));
    const transferred = page.getByText(t('money.earnings.states.transferred'), { exact: true });
    await expect(transferred.first().locator('..')).toContainText(
      formatOre(transferredOre, language),
    );
  },
);

test('a free space is listed in ten taps, and another user then finds it', async ({
  world,
  open,
  t,
}) => {
  await neighbourhood(world);
  const page = await open(await world.user(), '/bookings');
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  await press(page, t('common.tabs.MySpaces'), 'tab');
  await press(page, t('owner.add'));
  await chooseAddress(page, t);
  await press(page, t('common.continue'));
  await field(page, t, 'title').fill('Ledig i bakgården');
  await press(page, t('common.continue'));
  await press(page, t('owner.hours.presets.always'), 'radio');
  for (const step of ['price', 'photos', 'preview']) {
    await press(page, t('common.continue'));
    await expectText(page, t(`owner.steps.${step}.title`));
  }
  await press(page, t('owner.form.publish'));
  await expectText(page, t('owner.state.now.free'));
  expect(await page.evaluate(() => window.taps)).toBe(10);

  const explore = await open(await world.driver(), '/', AT_CENTRE);
  await expectText(explore, 'Ledig i bakgården');
});

test('acceptance check 2: a space at 20 kr an hour appears on Explore for members', async ({
  world,
  open,
  t,
}) => {
  await neighbourhood(world);
  const [owner, member, outsider] = [
    await world.owner(),
    await world.driver(),
    await world.driver(),
  ];
  const { id } = await world.marketplace(owner, {
    name: 'Sentrum borettslag',
    visibility: 'private',
  });
  await member.post(`/api/marketplaces/${id}/join`, {});
  await owner.patch(`/api/marketplaces/${id}/members/${member.id}`, { status: 'approved' });

  const page = await open(owner, '/space-form');
  await chooseAddress(page, t);
  await openStep(page, t, 'about');
  await field(page, t, 'title').fill('Plass 14');
  await openStep(page, t, 'preview');
  await expectText(page, t('reasons.no_hours'));
  await press(page, t('owner.hours.presets.always'), 'radio');
  await openStep(page, t, 'price');
  await field(page, t, 'priceOrePerHour').fill('1.000');
  await press(page, t('common.continue'));
  await expectText(page, t('reasons.ambiguous_number'));
  await field(page, t, 'priceOrePerHour').fill('20,-');
  await openStep(page, t, 'preview');
  await press(page, t('owner.form.publish'));
  await expectText(page, t('owner.state.now.free'));
  expect(await onlySpaceOf(owner)).toMatchObject({ marketplaceId: id, priceOrePerHour: 2000 });

  await expectText(await open(member), 'Plass 14');
  const search = { ...OSLO_CENTRE, ...stay('2027-02-01 13:00', '2027-02-01 15:00') };
  expect((await outsider.get('/api/spaces', search)).items).toEqual([]);
});

testInBothLanguages(
  'a refused photo says why, a failed one is retried, and the draft outlives it all',
  async ({ world, open, t, allowFault }) => {
    const owner = await world.owner();
    const { id } = await world.space(owner);
    const page = await open(owner, `/space-form?spaceId=${id}`);
    await openStep(page, t, 'about');
    await field(page, t, 'title').fill('Nytt navn');
    await openStep(page, t, 'photos');

    const whole = await sidewaysPhoto();
    const refused = {
      not_an_image: Buffer.from('Dear neighbour'),
      damaged_image: whole.subarray(0, whole.length / 2),
      file_too_large: Buffer.concat([whole], MAX_PHOTO_BYTES + 1),
      too_many_pixels: await plainPhoto(10_000, 5001).toBuffer(),
    };
    await addPhotos(page, t, refused);
    for (const reason of Object.keys(refused)) {
      await expectText(page, `${reason}: ${t(`reasons.${reason}`)}`);
    }
    await inspect(page, 'form-photos-refused');
    await press(page, t('common.save'));
    await expectText(page, t('reasons.photos_pending'));
    const dismiss = page.getByRole('button', { name: t('common.remove'), exact: true });
    while (await dismiss.count()) await dismiss.first().click();

    allowFault(/api\/photos/);
    await page.route('**/api/photos', (route) => route.abort(), { times: 1 });
    await addPhotos(page, t, { 'gate.jpg': whole });
    await press(page, t('common.retry'));
    await expect(photo(page, t, 1)).toBeVisible();

    await page.waitForFunction(() => JSON.stringify(localStorage).includes('/api/photos/'));
    await page.reload();
    await expectText(page, t('owner.form.resumed'));
    await press(page, t('common.save'));
    await expectText(page, t('owner.saved'));
    const { title, photos } = await onlySpaceOf(owner);
    expect([title, photos.length]).toEqual(['Nytt navn', 1]);
  },
);

test('the owner’s position gives the address, and the pin is nudged from there', async ({
  world,
  open,
  t,
}) => {
  await neighbourhood(world);
  const owner = await world.user();
  const page = await open(owner, '/space-form', AT_CENTRE);
  await press(page, t('common.continue'));
  await expectText(page, t('reasons.no_place'));
  await press(page, t('owner.place.here'));
  await expect(field(page, t, 'address')).toHaveValue('Storgata 12, Oslo');
  await expect(page.getByRole('radio', { name: 'Sentrum', checked: true })).toBeVisible();

  const map = page.getByLabel(t('explore.map.placePin'));
  const { x, y } = await map.boundingBox();
  const moved = page.waitForRequest(/marketplaces\?lat=59\.91[4-9]/);
  await page.mouse.move(x + 100, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 100, { steps: 20 });
  await page.mouse.up();
  await moved;
  await expect(field(page, t, 'address')).toHaveValue('Storgata 12, Oslo');
});

testInBothLanguages(
  'where no marketplace covers the space, the owner starts one and goes on',
  async ({ world, open, t }) => {
    const owner = await world.user();
    const page = await open(owner, '/space-form', AT_CENTRE);
    await press(page, t('owner.place.here'));
    await expectText(page, t('owner.place.none'));
    await page.setViewportSize({ width: 360, height: 640 });
    await press(page, t('common.continue'));
    await expect(page.getByText(t('reasons.no_marketplace'))).toBeInViewport();
    await inspect(page, 'form-no-marketplace');
    await press(page, t('community.form.start'));
    await page.getByLabel(t('community.form.name'), { exact: true }).fill('Storgata sameie');
    await press(page, t('community.form.create'));
    await expect(page.getByRole('radio', { name: 'Storgata sameie', checked: true })).toBeVisible();
    expect((await owner.get('/api/marketplaces')).items).toMatchObject([
      { areaCentre: OSLO_CENTRE },
    ]);
  },
);
