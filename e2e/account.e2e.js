import { expectText, press, testInBothLanguages } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

testInBothLanguages('Welcome follows the device, and the toggle', async ({ open, t, language }) => {
  const page = await open(null);
  await expectText(page, t('common.demo'));
  await inspect(page, 'welcome');
  await press(page, language === 'nb' ? 'English' : 'Norsk', 'radio');
  await expectText(page, language === 'nb' ? 'Sign in or create' : 'Logg inn eller opprett');
});

testInBothLanguages('a vehicle is added, edited and removed', async ({ world, open, t }) => {
  const page = await open(await world.user(), '/vehicles');
  await expectText(page, t('vehicles.emptyTitle'));
  await inspect(page, 'vehicles-empty');

  await press(page, t('vehicles.add'));
  await page.getByLabel(t('vehicles.plate')).fill('el 12345');
  await page.getByLabel(t('vehicles.length')).fill('4,5 m');
  await page.getByLabel(t('vehicles.height')).fill('high');
  await press(page, t('common.save'));
  await expectText(page, t('reasons.not_a_size'));
  await inspect(page, 'vehicle-form');
  await press(page, t('common.close'));
  await inspect(page, 'vehicle-discard');
  await press(page, t('common.keepEditing'));
  await page.getByLabel(t('vehicles.height')).fill('160');
  await press(page, t('common.save'));
  await expectText(page, t('vehicles.size', { lengthCm: 450, heightCm: 160 }));
  await inspect(page, 'vehicles');

  await press(page, t('vehicles.editNamed', { plate: 'EL 12345' }));
  await press(page, t('vehicles.kinds.van'), 'radio');
  await press(page, t('common.save'));
  await expectText(page, t('vehicles.size', { lengthCm: 530, heightCm: 200 }));

  await press(page, t('vehicles.editNamed', { plate: 'EL 12345' }));
  await press(page, t('vehicles.isEv'), 'switch');
  await press(page, t('common.close'));
  await press(page, t('common.discard'));

  await press(page, t('vehicles.removeNamed', { plate: 'EL 12345' }));
  await press(page, t('common.remove'));
  await expectText(page, t('vehicles.emptyTitle'));
});
