import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRemembered } from '../../hooks/useRemembered';
import { canShowMap } from '../../platform/Map';
import { colors, spacing } from '../../theme';
import IconButton from '../ui/IconButton';
import RaisedButton from '../ui/RaisedButton';
import ExploreMap from './map/ExploreMap';
import MapBoundary from './map/MapBoundary';
import { useCamera } from './map/useCamera';
import ListNotes from './results/ListNotes';
import ResultsList from './results/ResultsList';
import ResultsPanel from './results/ResultsPanel';
import { useResults } from './results/useResults';
import WaysOn from './results/WaysOn';
import { areaOf } from './search/areaOf';
import SearchControls from './search/SearchControls';
import { useFollowMe } from './search/useFollowMe';
import { useLocateButton } from './search/useLocateButton';
import { useSearch } from './search/useSearch';
import { usePanelRoom } from './usePanelRoom';

// Fades the map out behind the search controls.
const VEIL = ['ff', 'ff', 'cc', '00'].map((alpha) => colors.mapLand + alpha);

/** The map and the list, kept in step. */
export default function Explorer({ navigation, isFocused }) {
  const { t } = useTranslation();
  const search = useSearch();
  const { origin, stay } = search;
  const results = useResults(search.params, isFocused);
  const me = useFollowMe(search);
  const aim = useCamera(origin, results);
  const room = usePanelRoom();
  const handleLocate = useLocateButton(me);
  const [, rememberMapCentre] = useRemembered('explore.mapCentre');
  const [hasMap, setHasMap] = useState(canShowMap);
  const [stop, setStop] = useState('half');
  // A choice lasts as long as the search stays where it was made.
  const [choice, setChoice] = useState({});
  const { pickedId, selectedId } = choice.origin === origin ? choice : {};

  function handlePick(space) {
    setChoice({ origin, pickedId: space?.id, selectedId: space?.id });
    if (space) setStop('half');
  }

  function handleSelect(space) {
    setChoice({ origin, pickedId, selectedId: space.id });
    aim.reveal(space.location);
  }

  function handleOpen(space) {
    setChoice({ origin, pickedId, selectedId: space.id });
    const { start, end } = space.miss?.change?.start ? space.miss.change : stay;
    navigation.navigate('SpaceDetail', { spaceId: space.id, start, end });
  }

  function handleGesture() {
    me.letGo();
    aim.onGesture();
  }

  function handlePlacePress() {
    rememberMapCentre(aim.view?.centre ?? results.centre);
    navigation.navigate('PlaceSearch');
  }

  function handleRequest() {
    const where = origin.location ?? results.centre;
    navigation.navigate('RequestParking', {
      ...stay,
      ...(where && { lat: String(where.lat), lon: String(where.lon) }),
      ...(origin.label && { label: origin.label }),
    });
  }

  const locateButton = (
    <IconButton
      icon={me.position ? 'crosshairs-gps' : 'crosshairs'}
      variant="raised"
      color="brand"
      label={t('explore.location.locate')}
      onPress={handleLocate}
    />
  );
  const mapButtons = (
    <View style={styles.mapButtons}>
      <RaisedButton
        icon="bullhorn-outline"
        title={t('explore.requestParking')}
        onPress={handleRequest}
      />
      {locateButton}
    </View>
  );

  return (
    <View style={styles.page} onLayout={room.onPageLayout}>
      <MapBoundary onFail={() => setHasMap(false)}>
        <ExploreMap
          origin={origin}
          results={results}
          position={me.position}
          aim={aim}
          padding={room.mapPadding}
          selectedId={selectedId}
          onPick={handlePick}
          onGesture={handleGesture}
        />
      </MapBoundary>
      <LinearGradient
        colors={VEIL}
        style={[styles.veil, { height: room.mapPadding.top + spacing.card }]}
      />
      <View style={[styles.controls, { top: room.top }]}>
        <View onLayout={room.onControlsLayout}>
          <SearchControls search={search} onPlacePress={handlePlacePress}>
            {!hasMap && locateButton}
          </SearchControls>
        </View>
        {hasMap && aim.isPanned && aim.view && stop !== 'full' && (
          <View style={styles.searchHere}>
            <RaisedButton
              icon="refresh"
              title={t('explore.map.searchHere')}
              onPress={() => search.setOrigin(areaOf(aim.view))}
            />
          </View>
        )}
      </View>
      <ResultsPanel
        search={search}
        results={results}
        {...room.panel}
        stop={hasMap ? stop : 'full'}
        above={mapButtons}
        onStopChange={hasMap ? setStop : undefined}
      >
        <ResultsList
          search={search}
          results={results}
          pickedId={pickedId}
          selectedId={selectedId}
          header={
            pickedId ? null : <ListNotes locationStatus={me.status} onLocate={handleLocate} />
          }
          footer={
            results.spaces && <WaysOn search={search} results={results} onRequest={handleRequest} />
          }
          onOpen={handleOpen}
          onSelect={handleSelect}
        />
      </ResultsPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  veil: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  controls: { position: 'absolute', left: 0, right: 0, gap: spacing.xs, pointerEvents: 'box-none' },
  searchHere: { alignSelf: 'center' },
  mapButtons: { flexDirection: 'row', alignSelf: 'flex-end', gap: spacing.sm, marginRight: 6 },
});
