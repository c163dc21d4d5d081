import { OSLO_CENTRE, distanceM } from '@naboplass/domain/geo';
import { useEffect, useRef, useState } from 'react';
import { useLatest } from '../../../hooks/useLatest';
import { boundsAround, boundsOf, isInside } from '@naboplass/domain/plane';

const NEIGHBOURHOOD_M = 350;
const FRAMED_SPACES = 6;
const LEAST_MARGIN_M = 20;

/** Bounds with room for the pins that stand on these points. */
function frame(points, leastM) {
  const spreadM = Math.max(...points.map((point) => distanceM(point, points[0])));
  return { bounds: boundsOf(points, Math.max(leastM, spreadM / 4)) };
}

/** Centred on the search, and wide enough for the nearest spaces but not for far stragglers. */
function frameResults({ centre, spaces, misses }) {
  const nearest = [...(spaces.length ? spaces : misses)].sort((a, b) => a.distanceM - b.distanceM);
  if (nearest.length === 0) return { bounds: boundsAround(centre, NEIGHBOURHOOD_M) };
  const reachM = Math.max(2 * NEIGHBOURHOOD_M, 1.5 * nearest[0].distanceM);
  const points = nearest
    .slice(0, FRAMED_SPACES)
    .filter((space) => space.distanceM <= reachM)
    .map(({ location }) => location);
  const opposite = ({ lat, lon }) => ({ lat: 2 * centre.lat - lat, lon: 2 * centre.lon - lon });
  return frame([centre, ...points, ...points.map(opposite)], NEIGHBOURHOOD_M / 3);
}

/** Aims the map at each new origin and its first results, until the user moves it themselves. */
export function useCamera(origin, results) {
  const [camera, setCamera] = useState(() => ({
    bounds: boundsAround(origin.location ?? OSLO_CENTRE, NEIGHBOURHOOD_M),
  }));
  const [view, setView] = useState(null);
  const [pannedFrom, setPannedFrom] = useState(null);
  const framedOrigin = useRef(null);
  const latestResults = useLatest(results);
  const isPanned = pannedFrom === origin;
  const { isSettled } = results;

  useEffect(() => {
    if (!isSettled || framedOrigin.current === origin) return;
    // An area is where the map already stands, unless it is one from the last launch.
    const isInPlace =
      isPanned ||
      (origin.kind === 'area' && framedOrigin.current && origin.radiusKm === origin.seenKm);
    framedOrigin.current = origin;
    if (!isInPlace) setCamera(frameResults(latestResults.current));
  }, [origin, isSettled, isPanned, latestResults]);

  return {
    camera,
    view,
    isPanned,
    onViewChange: setView,
    onGesture: () => setPannedFrom(origin),
    zoomTo: (points) => setCamera(frame(points, LEAST_MARGIN_M)),
    reveal: (point) => view && !isInside(point, view.bounds) && setCamera({ centre: point }),
  };
}
