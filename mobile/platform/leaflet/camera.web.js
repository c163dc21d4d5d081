import L from 'leaflet';

const NO_PADDING = { top: 0, bottom: 0 };
const LEAST_HEIGHT = 80;

/** The part of the map's box, in pixels, that nothing covers. */
function clearBox(map, { top, bottom } = NO_PADDING) {
  const { x, y } = map.getSize();
  return L.bounds([0, top], [x, Math.max(y - bottom, top + LEAST_HEIGHT)]);
}

export const toBounds = (box) => ({
  south: Math.max(box.getSouth(), -90),
  west: Math.max(box.getWest(), -180),
  north: Math.min(box.getNorth(), 90),
  east: Math.min(box.getEast(), 180),
});

export function readView(map, padding) {
  const box = clearBox(map, padding);
  const at = (point) => map.containerPointToLatLng(point);
  const { lat, lng } = at(box.getCenter()).wrap();
  return {
    centre: { lat, lon: lng },
    bounds: toBounds(L.latLngBounds(at(box.min), at(box.max))),
    zoom: map.getZoom(),
  };
}

export function moveCamera(map, { bounds, centre }, padding) {
  const box = clearBox(map, padding);
  if (centre) {
    map.panBy(map.latLngToContainerPoint(centre).subtract(box.getCenter()));
    return;
  }
  const corners = [
    [bounds.south, bounds.west],
    [bounds.north, bounds.east],
  ];
  map.fitBounds(corners, {
    paddingTopLeft: box.min,
    paddingBottomRight: map.getSize().subtract(box.max),
    // Leaflet ignores a move that is asked for during an animated zoom.
    zoom: { animate: false },
  });
}
