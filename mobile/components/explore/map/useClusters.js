import { distanceM } from '@naboplass/domain/geo';
import { useMemo } from 'react';
import Supercluster from 'supercluster';

const MOST_MARKERS = 40;
const OPTIONS = { radius: 46, extent: 256, maxZoom: 21 };

const toFeature = (space) => ({
  type: 'Feature',
  properties: { space },
  geometry: { type: 'Point', coordinates: [space.location.lon, space.location.lat] },
});

function toGroup(index, { properties, geometry }) {
  const [lon, lat] = geometry.coordinates;
  const leaves = properties.cluster
    ? index.getLeaves(properties.cluster_id, Infinity)
    : [{ properties }];
  return { location: { lat, lon }, spaces: leaves.map((leaf) => leaf.properties.space) };
}

/** Spaces as `{location, spaces}` groups that stand clear of each other: those nearest the view's centre. */
export function useClusters(spaces, view) {
  const index = useMemo(() => new Supercluster(OPTIONS).load(spaces.map(toFeature)), [spaces]);
  return useMemo(() => {
    if (!view) return [];
    const away = ({ location }) => distanceM(location, view.centre);
    return index
      .getClusters([-180, -85, 180, 85], view.zoom)
      .map((feature) => toGroup(index, feature))
      .sort((a, b) => away(a) - away(b))
      .slice(0, MOST_MARKERS);
  }, [index, view]);
}
