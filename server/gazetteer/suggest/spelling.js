const NEIGHBOURS_LETTERS = { ä: 'æ', ö: 'ø', đ: 'd', ŋ: 'n', ŧ: 't', ß: 'ss' };

/** Lower-case words and numbers, without punctuation or accents. Æ, ø and å stay. */
export function wordsOf(text) {
  const plain = text
    .replace(/['’´`]/g, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(
      /[^ -~æøå]/gu,
      (letter) => NEIGHBOURS_LETTERS[letter] ?? letter.normalize('NFD').charAt(0),
    );
  return plain.match(/[a-zæøå]+|\d+/g) ?? [];
}

/** Any spelling in a row may be typed for any other. */
const INTERCHANGEABLE = [
  ['gate', 'gata', 'gaten', 'gt'],
  ['vei', 'veg', 'veien', 'vegen', 'vn'],
  ['plass', 'plassen', 'pl'],
  ['torg', 'torv', 'torget', 'torvet'],
  ['alle', 'alleen'],
  ['sankt', 'st'],
  ['doktor', 'dr'],
  ['professor', 'prof'],
  ['christian', 'kristian', 'chr', 'kr'],
  ['gamle', 'gml'],
  ['å', 'aa'],
  ['æ', 'ae'],
  ['ø', 'oe'],
  ...Array.from('dgklmnprst', (letter) => [letter, letter + letter]),
];

/** Typed on a keyboard without the Norwegian letters. */
const ONE_WAY = [
  ['a', 'å'],
  ['a', 'æ'],
  ['a', 'aa'],
  ['e', 'æ'],
  ['o', 'ø'],
];

const pairs = [
  ...INTERCHANGEABLE.flatMap((row) =>
    row.flatMap((typed) => row.filter((other) => other !== typed).map((other) => [typed, other])),
  ),
  ...ONE_WAY,
];

const respellingsByInitial = new Map();
for (const [typed, stored] of pairs) {
  const others = respellingsByInitial.get(typed[0]) ?? [];
  respellingsByInitial.set(typed[0], [...others, { typed, stored }]);
}

/** For each position in `text`, the `{typed, stored}` respellings that start there. */
export const respellingsIn = (text) =>
  text
    .split('')
    .map((letter, at) =>
      (respellingsByInitial.get(letter) ?? []).filter(({ typed }) => text.startsWith(typed, at)),
    );
