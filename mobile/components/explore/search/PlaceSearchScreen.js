import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRemembered } from '../../../hooks/useRemembered';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import Screen from '../../ui/Screen';
import Section from '../../ui/Section';
import AddressInput from './AddressInput';
import PlaceRows from './PlaceRows';
import Suggestions from './Suggestions';
import { usePlaceSuggestions } from './usePlaceSuggestions';
import { useRecentPlaces } from './useSearch';

export default function PlaceSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [mapCentre] = useRemembered('explore.mapCentre');
  const suggestions = usePlaceSuggestions(text, mapCentre);
  const { recent, choosePlace, forgetRecent } = useRecentPlaces();

  function handleChoose(place) {
    choosePlace(place);
    navigation.popTo('Tabs', { screen: 'Explore' });
  }

  return (
    <Screen title={t('explore.places.title')} background="page">
      <AddressInput
        autoFocus
        label={t('explore.places.field')}
        value={text}
        suggestions={suggestions}
        onChangeText={setText}
        onChoose={handleChoose}
      />
      <Suggestions suggestions={suggestions} onChoose={handleChoose} />
      {!suggestions.isActive && recent.length > 0 && (
        <Section title={t('explore.places.recent')}>
          <View>
            <PlaceRows icon="history" places={recent} onChoose={handleChoose} />
          </View>
          <Button
            compact
            variant="plain"
            title={t('explore.places.forget')}
            onPress={forgetRecent}
          />
        </Section>
      )}
      {!suggestions.isActive && recent.length === 0 && (
        <View>
          <EmptyState
            icon="map-search-outline"
            title={t('explore.places.hintTitle')}
            message={t('explore.places.hint')}
          />
        </View>
      )}
    </Screen>
  );
}
