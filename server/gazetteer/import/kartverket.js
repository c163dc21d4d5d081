import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { UsageError } from '../../usageError.js';
import { municipalityNames } from './geonames.js';

export const KARTVERKET_URL =
  'https://nedlasting.geonorge.no/geonorge/Basisdata/MatrikkelenAdresse/CSV';

const ASCII = { æ: 'e', ø: 'o', å: 'a', Æ: 'E', Ø: 'O', Å: 'A', ' ': '_' };
const SPELT_OUT = { aa: 'a', ae: 'e', oe: 'o', '-': '_' };
const inFileName = (name) => name.normalize().replace(/[æøå ]/gi, (letter) => ASCII[letter]);
const comparable = (name) =>
  inFileName(name.trim().toLowerCase()).replace(/aa|ae|oe|-/g, (pair) => SPELT_OUT[pair]);

/** Kartverket's name for an area, as `5501_Tromso`, from that, a number, a name or `norge`. */
export async function areaNamed(typed) {
  if (/^\d{2,4}_[\p{L}_-]+$/u.test(typed)) return inFileName(typed);
  const areas = [['0000', 'Norge'], ...(await municipalityNames())];
  const exact = areas.filter(
    ([number, name]) =>
      number === typed.padStart(4, '0') || name.toLowerCase() === typed.toLowerCase(),
  );
  const alike = areas.filter(([, name]) => comparable(name) === comparable(typed));
  const matches = (exact.length > 0 ? exact : alike).map(
    ([number, name]) => `${number}_${inFileName(name)}`,
  );
  if (matches.length === 1) return matches[0];
  throw new UsageError(
    matches.length > 1
      ? `${typed} may be ${matches.join(' or ')}. Give one of those.`
      : `${typed} is neither a file, a municipality nor norge.`,
  );
}

export async function downloadArea(area, baseUrl, file) {
  const url = `${baseUrl.replace(/\/$/, '')}/Basisdata_${area}_4258_MatrikkelenAdresse_CSV.zip`;
  try {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`the server answered ${response.status}`);
    await pipeline(response.body, createWriteStream(file));
  } catch (error) {
    throw new UsageError(`Could not download ${url}: ${error.cause?.message || error.message}.`);
  }
}
