import { readFile } from 'node:fs/promises';
import { stay } from '../testing/world.js';
import { expect, expectText, press, testInBothLanguages } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

const NAME = 'Solsiden borettslag';
const SPACE = 'Garasjeplass';

const pressRow = (page, start) =>
  page.getByRole('button', { name: new RegExp(`^${start}`) }).click();
const confirm = (page, name) => press(page.getByRole('dialog'), name);

async function answer(page, name) {
  await press(page, name);
  await confirm(page, name);
}

testInBothLanguages(
  'acceptance check 3: a private marketplace shows its spaces only after approval',
  async ({ world, open, t, allowFault }) => {
    const admin = await world.owner('Astrid Aas');
    const { id } = await world.marketplace(admin, {
      name: NAME,
      visibility: 'private',
      radiusKm: 0.5,
    });
    await world.space(admin, { marketplaceId: id });
    await world.marketplace(admin, { name: 'Grünerløkka nabolag', radiusKm: 2 });

    const resident = await world.driver('Rolf Ruud');
    const page = await open(resident, '/marketplaces');
    await expectText(page, t('community.marketplace.members', { count: 1 }));
    await inspect(page, 'marketplaces');
    await page.getByLabel(t('community.list.search')).fill('solsiden');
    await expect(page.getByText('Grünerløkka')).toHaveCount(0);
    await pressRow(page, NAME);
    await expectText(page, t('community.membership.outside.private'));
    await expect(page.getByText(SPACE)).toHaveCount(0);
    await inspect(page, 'marketplace-private');

    await press(page, t('community.membership.request'));
    await page.getByLabel(t('community.membership.note')).fill('Leilighet H0203');
    await inspect(page, 'join');
    await press(page, t('community.membership.send'));
    await expectText(page, t('community.membership.waiting'));
    await expect(page.getByText(SPACE)).toHaveCount(0);
    await inspect(page, 'marketplace-pending');
    await expectText(await open(resident, '/admin'), t('community.membership.status.pending'));

    const adminPage = await open(admin, '/profile');
    await pressRow(adminPage, `${t('community.admin.entry')} 1`);
    await expectText(adminPage, NAME);
    await expect(adminPage.getByText(/^(Solsiden|Grünerløkka) /).first()).toHaveText(NAME);
    await inspect(adminPage, 'admin-overview');
    await pressRow(adminPage, `${t('community.admin.sections.pending.title')} 1`);
    await expectText(adminPage, 'Leilighet H0203');
    await inspect(adminPage, 'admin-pending');
    await press(adminPage, t('community.members.approve'));
    await expectText(page, t('messaging.push.membership.approved'));
    await expectText(adminPage, t('community.admin.sections.pending.empty'));
    await inspect(adminPage, 'admin-pending-empty');

    await expectText(page, SPACE);
    await inspect(page, 'marketplace-member');
    allowFault(/404.*\/spaces/);
    await press(page, t('community.membership.leave'));
    await confirm(page, t('community.membership.leaveConfirm'));
    await expectText(page, t('community.membership.request'));
    await expect(page.getByText(SPACE)).toHaveCount(0);
  },
);

testInBothLanguages(
  'a report and a claim reach the admin, who keeps order',
  async ({ world, open, t }) => {
    const [admin, owner, driver] = [
      await world.user('Astrid Aas'),
      await world.owner(),
      await world.driver(),
    ];
    const { id } = await world.marketplace(admin, { name: NAME });
    await owner.post(`/api/marketplaces/${id}/join`, { note: 'H0402' });
    const space = await world.space(owner, { marketplaceId: id });
    const booking = await world.book(driver, space, stay('2027-02-01 13:00', '2027-02-01 16:00'));
    await world.setClock('2027-02-01 13:10');
    await driver.post(`/api/bookings/${booking.id}/claim`, {
      text: 'En tilhenger sto på plassen.',
    });

    const driverPage = await open(driver, `/bookings/${booking.id}`);
    await press(driverPage, t('bookings.actions.report'));
    await press(driverPage, SPACE, 'radio');
    await press(driverPage, t('community.report.send'));
    await expectText(driverPage, t('reasons.choose_reason'));
    await press(driverPage, t('community.report.reasons.wrong_info'), 'radio');
    await driverPage.getByLabel(t('community.report.text')).fill('Plassen ligger ute.');
    await inspect(driverPage, 'report');
    await confirm(driverPage, t('common.close'));
    await confirm(driverPage, t('common.keepEditing'));
    await press(driverPage, t('community.report.send'));
    await expectText(driverPage, t('community.report.sent'));

    const page = await open(admin, '/admin');
    async function visit(section, text) {
      await pressRow(page, t(`community.admin.sections.${section}.title`));
      await expectText(page, text);
      await inspect(page, `admin-${section}`);
    }
    async function leaveEmpty(section) {
      await expectText(page, t(`community.admin.sections.${section}.empty`));
      await press(page, t('common.back'));
    }

    await visit('claims', 'En tilhenger sto på plassen.');
    await answer(page, t('community.claims.refund.title'));
    await leaveEmpty('claims');
    expect((await driver.get(`/api/bookings/${booking.id}`)).claim.status).toBe('refunded');

    await visit('reports', 'Plassen ligger ute.');
    await answer(page, t('community.reports.resolve'));
    await leaveEmpty('reports');

    await visit('listings', SPACE);
    await answer(page, t('community.listings.remove'));
    await leaveEmpty('listings');

    await visit('members', 'H0402');
    await answer(page, t('common.remove'));
    await expect(page.getByText('H0402')).toHaveCount(0);

    const ownerPage = await open(owner, `/marketplaces/${id}`);
    await expectText(ownerPage, t('community.membership.status.removed'));
    await expect(
      ownerPage.getByRole('button', { name: t('community.membership.join') }),
    ).toBeDisabled();
    await inspect(ownerPage, 'marketplace-removed');
  },
);

testInBothLanguages(
  'a user edits their profile, unblocks, exports and leaves',
  async ({ world, open, t, allowFault }) => {
    const [user, other] = [await world.user(), await world.user('Per Plagsom')];
    await user.put(`/api/blocks/${other.id}`);
    const path = `/api/marketplaces/${(await world.marketplace(user, { name: NAME })).id}`;
    await other.post(`${path}/join`);
    const page = await open(user, '/profile');
    await expectText(page, 'Kari Nordmann');
    await inspect(page, 'profile');

    await press(page, t('community.profile.edit'));
    await page.getByLabel(t('auth.phone')).fill('918 27 364');
    await inspect(page, 'profile-edit');
    await press(page, t('common.save'));
    await expectText(page, '+47 918 27 364');

    await press(page, t('community.blocked.title'));
    await expectText(page, 'Per Plagsom');
    await inspect(page, 'blocked');
    await press(page, t('community.blocked.unblockNamed', { name: 'Per Plagsom' }));
    await expectText(page, t('community.blocked.emptyTitle'));
    await press(page, t('common.back'));

    await press(page, t('community.about.title'));
    await expectText(page, 'Kartverket');
    await inspect(page, 'about');
    await press(page, t('common.back'));

    const download = page.waitForEvent('download');
    await press(page, t('community.account.export'));
    const { profile } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
    expect(profile.phone).toBe('+4791827364');

    allowFault(/(409|401).*\/api\/me$/);
    await press(page, t('community.account.delete'));
    await press(page, t('community.account.sure'), 'checkbox');
    await confirm(page, t('community.account.delete'));
    await expectText(page, t('errors.last_admin'));
    await inspect(page, 'delete-account');
    await user.patch(`${path}/members/${other.id}`, { role: 'admin' });
    await confirm(page, t('community.account.delete'));
    await expectText(page, t('auth.signIn'));
    expect((await user.send('GET', '/api/me')).status).toBe(401);
  },
);

testInBothLanguages(
  'a board starts a marketplace, and opens it later',
  async ({ world, open, t }) => {
    await world.product.features.gazetteer.ensureTowns();
    const admin = await world.user();
    const page = await open(admin, '/admin');
    await expectText(page, t('community.admin.emptyTitle'));
    await inspect(page, 'admin-empty');
    await press(page, t('community.form.start'));
    await page.getByLabel(t('community.form.name'), { exact: true }).fill(NAME);
    await press(page, t('community.form.create'));
    await expectText(page, t('reasons.choose_centre'));
    await page.getByLabel(t('community.form.centre')).fill('Tromsø');
    await page
      .getByRole('button', { name: /^Tromsø/ })
      .first()
      .click();
    await page.getByLabel(t('community.form.radius')).fill('1,5');
    await inspect(page, 'marketplace-form');
    await press(page, t('community.form.create'));
    await press(page, t('community.admin.entry'));

    await press(page, t('community.admin.settings'));
    await press(page, t('community.marketplace.visibility.open'), 'radio');
    await expectText(page, t('community.form.opening'));
    await press(page, t('common.back'));
    await confirm(page, t('common.keepEditing'));
    await press(page, t('common.save'));
    await expectText(page, t('community.admin.find'));
    const [saved] = (await admin.get('/api/marketplaces')).items;
    expect(saved).toMatchObject({
      name: NAME,
      areaName: 'Tromsø',
      radiusKm: 1.5,
      visibility: 'open',
    });
  },
);
