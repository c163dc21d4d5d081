export function metresPerPixel(map) {
  const middle = map.getSize().divideBy(2);
  const [from, to] = [middle, middle.add([10, 0])].map((point) =>
    map.containerPointToLatLng(point),
  );
  return map.distance(from, to) / 10;
}

/** The longest of 10, 20, 50, 100 … metres that is at most `metres`. */
export function roundDistance(metres) {
  const power = 10 ** Math.max(1, Math.floor(Math.log10(metres)));
  return power * ([5, 2].find((step) => step * power <= metres) ?? 1);
}
