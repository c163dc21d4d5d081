import { PRODUCT_NAME, languageFor } from '@naboplass/domain/product';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { setPageLanguage } from '../platform/pageLanguage';
import en from './en';
import nb from './nb';

const deviceLanguage = () => languageFor(getLocales()[0].languageTag);

i18next.use(initReactI18next).init({
  lng: deviceLanguage(),
  fallbackLng: false,
  initAsync: false,
  resources: {},
  // React shows strings as text, so escaping here would show up twice.
  interpolation: { escapeValue: false, defaultVariables: { product: PRODUCT_NAME } },
});

// The bundles are merged deeply, so that each area can add its own `reasons` and `errors`.
for (const [language, bundles] of Object.entries({ nb, en })) {
  for (const bundle of bundles) i18next.addResourceBundle(language, 'translation', bundle, true);
}

/** Switches to the chosen language, or with none to the device's. */
export function applyLanguage(chosen) {
  const language = chosen ?? deviceLanguage();
  if (language !== i18next.language) i18next.changeLanguage(language);
  setPageLanguage(language);
}
