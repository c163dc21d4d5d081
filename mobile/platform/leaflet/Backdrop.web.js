import L from 'leaflet';
import { useContext, useEffect, useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useBackdropQuery } from '../../store/placesApi';
import { toBounds } from './camera.web';
import { LeafletContext } from './context.web';
import { paintBackdrop } from './paint.web';
import { metresPerPixel } from './scale.web';

// Drawn this much beyond each edge, so that a drag has something to bring into view.
const OVERDRAW = 0.25;

// The server gives streets for a box up to this long. The ends of a tall map lie under its controls.
const STREETS_UP_TO_M = 11_800;
const LEAST_SHARE = 0.55;

function frameOf(map) {
  const { x, y } = map.getSize();
  const share = STREETS_UP_TO_M / (Math.max(x, y) * metresPerPixel(map));
  const cut = share >= LEAST_SHARE && share < 1 ? (1 - share) / 2 : 0;
  const corners = [
    [0, y * cut],
    [x, y * (1 - cut)],
  ];
  return toBounds(L.latLngBounds(corners.map((point) => map.containerPointToLatLng(point))));
}

/** A map drawn from the gazetteer, on one canvas that Leaflet moves and scales between drawings. */
export default function Backdrop({ ringsFrom }) {
  const map = useContext(LeafletContext);
  const format = useFormat();
  const [frame, setFrame] = useState(() => frameOf(map));
  const [overlay] = useState(() =>
    L.svgOverlay(document.createElement('canvas'), map.getBounds(), { pane: 'tilePane' }),
  );
  const { data } = useBackdropQuery(frame, { refetchOnFocus: false });
  const { lat, lon } = ringsFrom ?? {};

  useEffect(() => {
    const handleMove = () => setFrame(frameOf(map));
    map.addLayer(overlay).on('moveend', handleMove);
    return () => map.off('moveend', handleMove).removeLayer(overlay);
  }, [map, overlay]);

  useEffect(() => {
    const margin = map.getSize().multiplyBy(OVERDRAW).round();
    const size = map.getSize().add(margin.multiplyBy(2));
    const corners = [margin.multiplyBy(-1), size.subtract(margin)];
    overlay.setBounds(L.latLngBounds(corners.map((point) => map.containerPointToLatLng(point))));

    const canvas = overlay.getElement();
    Object.assign(canvas, { width: size.x * devicePixelRatio, height: size.y * devicePixelRatio });
    const pen = canvas.getContext('2d');
    pen.scale(devicePixelRatio, devicePixelRatio);
    const origin = map.project(map.containerPointToLatLng(corners[0]));
    const sheet = {
      pen,
      metre: 1 / metresPerPixel(map),
      at: (point) => map.project(L.latLng(point)).subtract(origin),
    };
    paintBackdrop(sheet, data, lat && { from: { lat, lon }, textOf: format.distance });
  }, [map, overlay, frame, data, lat, lon, format]);

  return null;
}
