import { readFileSync, readdirSync } from 'node:fs';
import { createInstance } from 'i18next';
import { PRODUCT_NAME } from '../../domain/product.js';

/** The app's own `t` for a language, so that one test runs in both. */
export async function loadTexts(language) {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    resources: {},
    interpolation: { escapeValue: false, defaultVariables: { product: PRODUCT_NAME } },
    parseMissingKeyHandler(key) {
      throw new Error(`No ${language} text for ${key}`);
    },
  });
  const folder = new URL(`../../mobile/locales/${language}/`, import.meta.url);
  for (const file of readdirSync(folder).filter((name) => name !== 'index.js')) {
    // Node takes the app's files for CommonJS, so their source is imported as data.
    const source = encodeURIComponent(readFileSync(new URL(file, folder), 'utf8'));
    const { default: bundle } = await import(`data:text/javascript,${source}`);
    i18n.addResourceBundle(language, 'translation', bundle, true);
  }
  return i18n.t;
}
