import { expectText, press } from './fixtures.js';

/** Matches an amount however it is spaced, and not as the end of a longer one. */
export const kroner = (amount) => new RegExp(`(^|[^\\d,.])${amount}\\skr`);

export const summaryPath = (space, times) => `/book/${space.id}?${new URLSearchParams(times)}`;

/** Ticks the terms and presses Confirm, whatever the total. */
export async function confirm(page, t) {
  await press(page, t('bookings.terms.accept'), 'checkbox');
  await page.getByRole('button', { name: new RegExp(`^${t('bookings.confirm')}`) }).click();
}

export async function confirmAndPay(page, t) {
  await confirm(page, t);
  await press(page, t('money.testSheet.success'));
  await expectText(page, t('bookings.price'));
}
