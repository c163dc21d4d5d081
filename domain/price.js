import { HOUR, toMs } from './time.js';

export const MIN_PAID_PRICE_ORE = 300;
export const MAX_PRICE_ORE = 100_000;
export const MAX_TOTAL_ORE = 2_000_000;
export const MAX_FEE_PCT = 30;

export const billedHours = ({ start, end }) => Math.ceil((toMs(end) - toMs(start)) / HOUR);

/** The fee rounds half up. Its rate becomes whole basis points first, so no float error creeps in. */
export function priceHours({ priceOrePerHour, platformFeePct }, hours) {
  const rentOre = priceOrePerHour * hours;
  const feeOre = Math.floor((rentOre * Math.round(platformFeePct * 100) + 5000) / 10_000);
  return { rentOre, feeOre, totalOre: rentOre + feeOre };
}

export const priceStay = (terms, stay) => priceHours(terms, billedHours(stay));
