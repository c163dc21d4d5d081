export const PRODUCT_NAME = 'Naboplass';
export const APP_SCHEME = 'naboplass';
export const OAUTH_CLIENT_ID = 'naboplass';

export const LANGUAGES = ['nb', 'en'];

/** The app's language for a device locale such as `nn-NO`. */
export function languageFor(locale) {
  return /^(nb|nn|no)([-_]|$)/i.test(locale ?? '') ? 'nb' : 'en';
}
