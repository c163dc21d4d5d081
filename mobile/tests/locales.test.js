import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { REFUSAL_STATUS } from '@naboplass/domain/refusal';
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import i18next from 'i18next';
import '../locales';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const textsOf = (language) =>
  Object.fromEntries(flatten(i18next.getResourceBundle(language, 'translation')));

const source = ['components', 'hooks', 'platform', 'utils']
  .map((folder) => path.join(__dirname, '..', folder))
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)),
  )
  .filter((file) => file.endsWith('.js'))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');
const captured = (pattern) => [...source.matchAll(pattern)].map((match) => match[1]);

test('both languages have the same keys, with the same placeholders', () => {
  const shapeOf = (language) =>
    Object.entries(textsOf(language))
      .map(([key, text]) => `${key} ${[...new Set(text.match(/\{\{\w+/g))].sort()}`)
      .sort();
  expect(shapeOf('nb')).toEqual(shapeOf('en'));
});

test('every error code, and every key that the app names, has a text', () => {
  const texts = textsOf('nb');
  const keys = [
    ...Object.keys(REFUSAL_STATUS).map((code) => `errors.${code}`),
    ...captured(/\bt\(\s*'([\w.]+)'/g),
  ];
  expect(keys.length).toBeGreaterThan(300);
  expect(keys.filter((key) => !texts[key] && !texts[`${key}_other`])).toEqual([]);
});

test('every icon that the app names exists', () => {
  const names = captured(/(?:\bicon=|\bicon: |\btab: |<Icon name=)["']([a-z-]+)["']/g);
  expect(names.length).toBeGreaterThan(50);
  expect(names.filter((name) => !glyphs[name])).toEqual([]);
});
