import { distanceM } from '@naboplass/domain/geo';
import { useTranslation } from 'react-i18next';
import Map from '../../../platform/Map';
import MapMarker from '../../../platform/MapMarker';
import Dot from './Dot';
import SpaceMarkers from './SpaceMarkers';

// Spaces this close, as in one garage, do not come apart at any zoom.
const SAME_SPOT_M = 15;

export default function ExploreMap(props) {
  const { origin, results, position, aim, padding, selectedId, onPick, onGesture } = props;
  const { t } = useTranslation();

  function handleClusterPress(spaces) {
    const points = spaces.map(({ location }) => location);
    if (points.some((point) => distanceM(point, points[0]) > SAME_SPOT_M)) aim.zoomTo(points);
    else onPick(spaces[(spaces.findIndex(({ id }) => id === selectedId) + 1) % spaces.length]);
  }

  return (
    <Map
      label={t('explore.map.label')}
      camera={aim.camera}
      padding={padding}
      ringsFrom={results.centre}
      onGesture={onGesture}
      onViewChange={aim.onViewChange}
      onPress={() => onPick(null)}
    >
      {origin.kind === 'place' && (
        <MapMarker centred location={origin.location}>
          <Dot color="destructive" size={18} />
        </MapMarker>
      )}
      {position && (
        <MapMarker centred location={position}>
          <Dot color="myLocation" size={18} />
        </MapMarker>
      )}
      <SpaceMarkers
        results={results}
        view={aim.view}
        selectedId={selectedId}
        onPick={onPick}
        onClusterPress={handleClusterPress}
      />
    </Map>
  );
}
