import { existsSync } from 'node:fs';

/** Expo's tools where this runs from a checkout; null in an installed package, which has none. */
export const expoTools = async () =>
  existsSync(new URL('../scripts', import.meta.url)) ? import('../scripts/expo.js') : null;
