export const metresPerPixel = (map) =>
  map.distance(map.containerPointToLatLng([0, 0]), map.containerPointToLatLng([100, 0])) / 100;

/** The longest of 10, 20, 50, 100 … metres that is at most `metres`. */
export function roundDistance(metres) {
  const power = 10 ** Math.max(1, Math.floor(Math.log10(metres)));
  return power * ([5, 2].find((step) => step * power <= metres) ?? 1);
}
