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

const pairsByInitial = new Map(
  pairs.map(([[initial]]) => [initial, pairs.filter(([typed]) => typed[0] === initial)]),
);

/** The `[typed, stored]` respellings that may start with a letter. */
export const respellingsFrom = (letter) => pairsByInitial.get(letter) ?? [];
