// Readers of what people type. Each gives `{value}` or `{reason}`, a code that the app translates.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const hundredths = (whole, fraction = '') => Number(whole) * 100 + Number(fraction.padEnd(2, '0'));

/** Kroner as typed, to øre. The digits never pass through a fraction. */
export function readPriceOre(typed) {
  const text = typed
    .trim()
    .replace(/^(kr\.?|nok)\s*|\s*(kr\.?|kroner|nok)$/gi, '')
    .replace(/[,.][-–—]$/, '');
  if (/^[-−–]\s*\d/.test(text)) return { reason: 'negative' };
  if (/\d[.,]\d{3}$/.test(text)) return { reason: 'ambiguous_number' };
  const match =
    /^(\d{1,9}|\d{1,3}(?:\s\d{3}){1,2})(?:[.,](\d{1,2}))?$/.exec(text) ??
    /^(\d{1,3}\.\d{3}),(\d\d)$/.exec(text) ??
    /^(\d{1,3},\d{3})\.(\d\d)$/.exec(text);
  if (!match) return { reason: 'not_a_price' };
  return { value: hundredths(match[1].replace(/\D/g, ''), match[2]) };
}

// No vehicle is under 30 cm or over 30 m, so a number without a unit can only mean one of them.
const LARGEST_IN_METRES = 30;

/** A length in centimetres or metres, to whole centimetres, rounded up. */
export function readSizeCm(typed) {
  const text = typed.trim().toLowerCase();
  if (/^[-−–]\s*\d/.test(text)) return { reason: 'negative' };
  const match = /^(\d{1,5})(?:[.,](\d{1,3}))?\s*(cm|m|meter|metres?|meters)?$/.exec(text);
  if (!match) return { reason: 'not_a_size' };
  const [, whole, fraction = '', unit] = match;
  const inMetres = unit ? unit !== 'cm' : Number(whole) < LARGEST_IN_METRES;
  const thousandths = Number(whole) * 1000 + Number(fraction.padEnd(3, '0'));
  return { value: Math.ceil(thousandths / (inMetres ? 10 : 1000)) };
}

/** To E.164, Norwegian unless it has a prefix. */
export function readPhone(typed) {
  const phone = parsePhoneNumberFromString(typed.replace(/\s/g, ''), {
    defaultCountry: 'NO',
    extract: false,
  });
  return phone?.isValid() && !phone.ext ? { value: phone.number } : { reason: 'not_a_phone' };
}

export function readPlate(typed) {
  const plate = typed
    .normalize('NFC')
    .replace(/[\s.·-]/g, '')
    .toUpperCase();
  return /^[\p{L}\d]{2,12}$/u.test(plate) ? { value: plate } : { reason: 'not_a_plate' };
}

export function readEmail(typed) {
  const email = typed.normalize('NFC').trim().toLowerCase();
  const isAddress = /^[^\s\p{C}@<>(),;:"]+@[\p{L}\d-]+(\.[\p{L}\d-]+)+$/u.test(email);
  return isAddress ? { value: email } : { reason: 'not_an_email' };
}
