import { wordsOf } from './spelling.js';

const MAX_WORDS = 14;
const SHORTEST_NAME = 2;
const FILLER = new Set(['norge', 'noreg', 'norway', 'nr']);

const isNumber = (word = '') => /^[1-9]\d{0,4}$/.test(word);
const isLetter = (word = '') => /^\D$/.test(word);
const isPostcode = (word) => /^\d{4}$/.test(word);

function typedWords(query) {
  const text = query
    .replace(/\b[HULK]\d{4}\b/gi, ' ') // a flat's number
    .replace(/\bNO?-(?=\d{4}\b)/gi, ' ')
    .replace(/(?<=\d ?\p{L}?)[-–/](\d{1,3}\p{L}?|\p{L})(?![\p{L}\d])/gu, ' '); // 12-14 is 12
  const words = wordsOf(text).slice(0, MAX_WORDS);
  return words.filter((word, i) => i === 0 || !FILLER.has(word));
}

/** The ways to take a house number out of the words before and after a name. */
function* houses(before, after) {
  yield { before, after };
  if (isNumber(after[0])) {
    const number = Number(after[0]);
    yield { before, after: after.slice(1), number, letter: '' };
    if (isLetter(after[1])) {
      yield { before, after: after.slice(2), number, letter: after[1].toUpperCase() };
    }
  } else if (isNumber(before[0]) && before.length <= (isLetter(before[1]) ? 2 : 1)) {
    yield { before: [], after, number: Number(before[0]), letter: before[1]?.toUpperCase() ?? '' };
  }
}

function locality(words) {
  const postcodeAt = words.findIndex(isPostcode);
  return {
    postcode: words[postcodeAt],
    town: words.filter((_, i) => i !== postcodeAt).join(''),
  };
}

/**
 * Every way to read a query as a name with, perhaps, a house number, a postcode and a town.
 * Names may hold digits and towns, so only the gazetteer can tell which reading is right.
 */
export function* readingsOf(query) {
  const words = typedWords(query);
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      const name = words.slice(start, end).join('');
      if (name.length < SHORTEST_NAME) continue;
      for (const house of houses(words.slice(0, start), words.slice(end))) {
        const { before, after, number, letter } = house;
        const isSetApart = number !== undefined && start === 0;
        yield { name, number, letter, isSetApart, ...locality([...before, ...after]) };
      }
    }
  }
}
