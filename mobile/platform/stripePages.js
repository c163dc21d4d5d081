import { APP_SCHEME } from '@naboplass/domain/product';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';

/** Where the server's return page is to lead. */
export const RETURN_TO = 'app';

/** Stripe's pages do not work in a web view. Resolves when the user is back. */
export const openOnboarding = (url) => openAuthSessionAsync(url, `${APP_SCHEME}://payouts`);

export const openDashboard = (url) => openBrowserAsync(url);

/** On a phone the app stays open meanwhile, and its screens with it. */
export function restoreScreens() {}
