import { createHash } from 'node:crypto';

/** Numbers from 0 up to 1, the same ones for the same seed. */
export function seededRandom(seed) {
  let drawn = 0;
  return () => createHash('sha256').update(`${seed} ${drawn++}`).digest().readUInt32BE() / 2 ** 32;
}

/** Draws one of the names in `rates`, each as often as its rate says, or else nothing. */
export function draw(rates, random) {
  let left = random();
  return Object.keys(rates).find((name) => (left -= rates[name]) < 0);
}
