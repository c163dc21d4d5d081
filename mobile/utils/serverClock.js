// Deadlines are the server's, so the app follows the server's clock when the device's is off.
const TOLERANCE_MS = 15_000;
let skewMs = 0;

export const now = () => Date.now() + skewMs;

/** Takes the `Date` header of an answer, and gives how far ahead of the device the server is. */
export function noteServerTime(dateHeader) {
  const difference = Date.parse(dateHeader) - Date.now();
  if (!Number.isNaN(difference)) skewMs = Math.abs(difference) > TOLERANCE_MS ? difference : 0;
  return skewMs;
}

export function restoreSkew(savedMs) {
  skewMs = savedMs;
}
