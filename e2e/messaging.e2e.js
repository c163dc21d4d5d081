import { OSLO_CENTRE } from '../domain/geo.js';
import { write } from '../testing/chat.js';
import { offerScene } from '../testing/offers.js';
import { expect, expectText, press, testInBothLanguages } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

/** Puts a switch on the page's socket, and leaves its HTTP alone. */
async function socketSwitch(page) {
  let isCut = false;
  let line;
  await page.routeWebSocket(/socket\.io/, (route) => {
    line = route;
    return isCut ? route.close() : route.connectToServer();
  });
  await page.reload();
  return {
    cut() {
      isCut = true;
      return line.close();
    },
    mend: () => (isCut = false),
  };
}

const tab = (page, t, name, count) => {
  const title = t(`common.tabs.${name}`);
  const label = count ? t('common.tabWithBadge', { title, count }) : title;
  return page.getByRole('tab', { name: label, exact: true });
};

testInBothLanguages(
  'messages missed while disconnected come once each, in order',
  async ({ world, open, t }) => {
    const { owner, driver, conversationId } = await offerScene(world);
    const older = Array.from({ length: 55 }, (_, i) => `Tidligere ${i + 1}`);
    await write(world.url, owner, conversationId, ...older, 'Melding 0');
    const page = await open(driver, '/messages');
    const line = await socketSwitch(page);
    await expect(tab(page, t, 'Messages', 56)).toBeVisible();
    await inspect(page, 'messages');

    await page.getByRole('button', { name: /Ola Owner/ }).click();
    const composer = page.getByLabel(t('messaging.chat.write'));
    const reply = 'Takk! Er det <b>lader</b> på plassen, og kan jeg komme litt før ti?';
    await composer.fill(reply);
    await line.cut();
    await expectText(page, t('common.trouble.offline'));
    await expect(
      page.getByRole('button', { name: t('messaging.chat.send'), exact: true }),
    ).toBeDisabled();
    await inspect(page, 'conversation-offline');

    await write(world.url, owner, conversationId, 'Melding 1', 'Melding 2');
    line.mend();
    await expect(page.getByText(t('common.trouble.offline')).filter({ visible: true })).toHaveCount(
      0,
    );
    await write(world.url, owner, conversationId, 'Melding 3');
    const bubbles = page.getByText(/^Melding \d$/).filter({ visible: true });
    await expect(bubbles).toHaveText(['Melding 3', 'Melding 2', 'Melding 1', 'Melding 0']);

    await press(page, t('messaging.chat.send'));
    await expect(composer).toHaveValue('');
    await expectText(page, reply);
    await inspect(page, 'conversation');

    await bubbles.first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, -2000);
      await expect(page.getByText('Tidligere 1', { exact: true })).toBeVisible({ timeout: 300 });
    }).toPass();
    await press(page, t('common.back'));
    await expect(tab(page, t, 'Messages')).toBeVisible();
  },
);

testInBothLanguages(
  'acceptance check 10: after a block, no spaces and no messages',
  async ({ world, open, t, allowFault }) => {
    allowFault(/404/);
    const { owner, driver, conversationId } = await offerScene(world, { title: 'Olas garasje' });
    await world.space(await world.owner('Nina Nabo'), { title: 'Ninas carport' });
    await write(world.url, driver, conversationId, 'Kjøp billige dekk!');
    const here = {
      geolocation: { latitude: OSLO_CENTRE.lat, longitude: OSLO_CENTRE.lon },
      permissions: ['geolocation'],
    };
    const search = await open(driver, '/', here);
    await expectText(search, 'Olas garasje');
    const blocked = await open(driver, `/conversations/${conversationId}`);
    await blocked.getByLabel(t('messaging.chat.write')).fill('Hallo?');

    const page = await open(owner, `/conversations/${conversationId}`);
    await press(page, t('messaging.chat.menu'));
    await inspect(page, 'conversation-menu');
    await press(page, t('messaging.chat.reportMessage'));
    await inspect(page, 'conversation-flags');
    await press(page, t('messaging.chat.reportThis', { text: 'Kjøp billige dekk!' }));
    await press(page, t('community.report.reasons.spam'), 'radio');
    await press(page, t('community.report.send'));
    await expectText(page, t('community.report.sent'));
    await page.getByText(t('community.report.sent')).click();

    await press(page, t('messaging.chat.menu'));
    await press(page, t('messaging.chat.block', { name: driver.displayName }));
    await press(page, t('community.block.confirm'));
    await expectText(page, t('messaging.chat.noConversations'));
    await inspect(page, 'messages-empty');

    await expectText(blocked, t('common.notFound'));
    await expect(blocked.getByLabel(t('messaging.chat.write'))).toHaveCount(0);
    expect(await write(world.url, driver, conversationId, 'Hallo?')).toMatchObject({
      error: { code: 'not_found' },
    });

    const nextSearch = await open(driver, '/', here);
    await expectText(nextSearch, 'Ninas carport');
    await expect(nextSearch.getByText('Olas garasje')).toHaveCount(0);
  },
);
