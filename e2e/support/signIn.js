import { expect, press } from './fixtures.js';

/** From Welcome, through the server's own pages, to a complete profile. */
export async function register(page, t, { email, name = 'Kari Nordmann', onPage = () => {} }) {
  const language = await page.getByRole('radio', { checked: true }).innerText();
  await press(page, t('auth.signIn'));
  await expect(
    page.getByRole('heading', { name: language === 'Norsk' ? 'Logg inn' : 'Sign in' }),
  ).toBeVisible();
  await onPage('sign-in');
  await page.getByRole('link', { name: /Opprett konto|Create account/ }).click();
  await page.getByLabel(/^E-(post|mail)$/).fill(email);
  await page.getByLabel(/^(Passord|Password)$/).fill('et langt passord');
  await onPage('register');
  await page.getByRole('button', { name: /Opprett konto|Create account/ }).click();

  await page.getByLabel(t('auth.name')).fill(name);
  await page.getByLabel(t('auth.phone')).fill('412 34 567');
  await onPage('first-time');
  await press(page, t('common.continue'));
  await expect(page.getByLabel(t('auth.phone'))).toHaveCount(0);
}
