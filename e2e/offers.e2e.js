import { createClient } from '../demo/client.js';
import { formatOre } from '../domain/format.js';
import { OSLO_CENTRE } from '../domain/geo.js';
import { requestParking, sendOffer } from '../testing/offers.js';
import { startSignIn } from '../testing/signIn.js';
import { stay } from '../testing/world.js';
import { expect, expectText, press, testInBothLanguages } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

const SAMPLE_ADDRESS = {
  street: 'Storgata',
  number: 12,
  postcode: '0155',
  post_town: 'Oslo',
  ...OSLO_CENTRE,
};

testInBothLanguages(
  'acceptance check 9: the notification opens the offer, and Accept books it',
  async ({ world, open, t, language }) => {
    await world.product.features.gazetteer.addAddresses([SAMPLE_ADDRESS]);
    const [owner, driver] = [await world.owner(), await world.driver()];
    const { marketplaceId } = await world.space(owner, { instantBook: false });
    await world.space(owner, { marketplaceId, title: 'Gårdsplass', windows: [] });

    const page = await open(driver, '/requests');
    await expectText(page, t('messaging.requests.noneMine'));
    await inspect(page, 'my-requests-empty');
    await press(page, t('messaging.form.title'));
    await page.getByLabel(t('messaging.form.note')).fill('Skal på konsert.');
    await press(page, t('messaging.form.send'));
    await expectText(page, t('reasons.choose_request_address'));
    await page.getByLabel(t('messaging.form.where')).first().fill('storgata 12');
    await page.getByText('Storgata 12', { exact: true }).click();
    await inspect(page, 'request-parking');
    await press(page, t('messaging.form.send'));
    await expectText(page, t('messaging.requests.noOffersHelp'));
    await inspect(page, 'my-request');

    const ownerPage = await open(owner, '/open-requests');
    await expectText(ownerPage, 'Skal på konsert.');
    await expect(ownerPage.getByText(/Storgata 12|EL.?12345/)).toHaveCount(0);
    await inspect(ownerPage, 'open-requests');
    await ownerPage.getByRole('button', { name: /Storgata/ }).click();
    await expectText(ownerPage, t('messaging.answer.closed'));
    await inspect(ownerPage, 'answer-request');
    await press(ownerPage, t('messaging.answer.send'));

    await page.getByText(t('messaging.push.offer')).click();
    await expect(page).toHaveURL(/\/offers\//);
    for (const [label, ore] of Object.entries({ rent: 4000, fee: 400, total: 4400 })) {
      const row = page.getByText(t(`common.${label}`), { exact: true }).locator('../..');
      await expect(row).toContainText(formatOre(ore, language));
    }
    await inspect(page, 'offer');
    await inspect(ownerPage, 'answer-request-sent');
    await press(ownerPage, t('messaging.offer.view'));
    await expectText(ownerPage, t('owner.price.youGet'));
    await inspect(ownerPage, 'offer-sent');
    await press(ownerPage, t('messaging.offer.message'));
    await expectText(ownerPage, t('messaging.chat.noMessagesHelp.owner'));
    await inspect(ownerPage, 'conversation-empty');
    await press(ownerPage, t('common.back'));
    await press(ownerPage, t('common.back'));

    await press(page, t('bookings.terms.accept'), 'checkbox');
    await press(page, t('messaging.offer.acceptAndPay', { total: formatOre(4400, language) }));
    await press(page, t('money.testSheet.success'));
    await expect(page).toHaveURL(/\/bookings\/./);
    const { items } = await driver.get('/api/bookings');
    expect(items).toMatchObject([
      { status: 'confirmed', totalOre: 4400, offerId: expect.any(String) },
    ]);
    await expectText(ownerPage, t('messaging.statuses.fulfilled'));

    await ownerPage.goto('/bookings');
    await expectText(ownerPage, t('messaging.changes.confirmed'));
    await inspect(ownerPage, 'booking-changes');
    await ownerPage.getByText(t('messaging.changes.confirmed')).click();
    await expect.poll(async () => (await owner.get('/api/badges')).changedBookings).toBe(0);
  },
);

testInBothLanguages(
  'an offer opened before sign-in shows once after it, and not at the next launch',
  async ({ world, open, t, language }) => {
    const account = { email: 'dina@example.com', password: 'a long sample password' };
    const driver = createClient(world.url, await startSignIn(world.url).token('register', account));
    await driver.patch('/api/me', { displayName: 'Dina Driver', phone: '41234567' });
    const vehicle = await driver.post('/api/vehicles', {
      plate: 'EL12345',
      lengthCm: 450,
      heightCm: 160,
    });
    const owner = await world.owner();
    const space = await world.space(owner, { instantBook: false });
    const booked = stay('2027-02-03 10:00', '2027-02-03 13:00');
    const booking = await world.book({ ...driver, vehicle }, space, booked);
    await owner.post(`/api/bookings/${booking.id}/accept`, {});
    const offer = await sendOffer(owner, await requestParking({ ...driver, vehicle }), space);

    const page = await open(null, `/offers/${offer.id}`);
    await press(page, t('auth.signIn'));
    for (const [name, value] of Object.entries(account)) await page.fill(`[name=${name}]`, value);
    await page.keyboard.press('Enter');
    await expectText(page, t('messaging.offer.notHeld'));
    await press(page, t('common.back'));
    await expect(page.getByText(t('messaging.offer.notHeld'))).toHaveCount(0);

    const phone = page.context();
    await page.close();
    const relaunched = await phone.newPage();
    await relaunched.goto('/');
    await expect(
      relaunched.getByRole('tab', { name: t('common.tabs.Explore'), selected: true }),
    ).toBeVisible();
    await press(
      relaunched,
      t('common.tabWithBadge', { title: t('common.tabs.Bookings'), count: 2 }),
      'tab',
    );
    await expectText(relaunched, t('messaging.offer.priced', { price: formatOre(6600, language) }));
    await expectText(relaunched, t('messaging.changes.confirmed'));
    await inspect(relaunched, 'waiting-offer');
    // With both waiting, the first booking still ends above the tab bar on a small phone.
    await relaunched.setViewportSize({ width: 360, height: 640 });
    const card = await relaunched.getByRole('button', { name: /Ola Owner/ }).boundingBox();
    expect(card.y + card.height).toBeLessThan(
      (await relaunched.getByRole('tablist').boundingBox()).y,
    );
  },
);

testInBothLanguages(
  'a hold that ends with its withdrawn offer says so',
  async ({ world, open, t }) => {
    const [owner, driver] = [await world.owner(), await world.driver()];
    const space = await world.space(owner);
    const { id } = await sendOffer(owner, await requestParking(driver), space);
    const { quoteVersion } = await driver.get(`/api/offers/${id}`);
    const checkout = await driver.post('/api/checkouts', {
      offerId: id,
      quoteVersion,
      acceptTerms: true,
    });
    await owner.post(`/api/offers/${id}/withdraw`, {});
    await world.product.sweep.settle();

    const page = await open(driver, `/checkouts/${checkout.id}`);
    await expectText(page, t('bookings.checkout.offerEndedTitle'));
    await inspect(page, 'checkout-offer-ended');
    await press(page, t('bookings.checkout.toRequests'));
    await expect(page).toHaveURL(/\/requests$/);
  },
);
