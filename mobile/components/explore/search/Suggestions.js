import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../../theme';
import ErrorNotice from '../../ui/ErrorNotice';
import Notice from '../../ui/Notice';
import PlaceRows from './PlaceRows';

/** Shows what `usePlaceSuggestions` gives. */
export default function Suggestions({ suggestions, onChoose }) {
  const { t } = useTranslation();
  const { isActive, isSettled, places, error } = suggestions;
  if (!isActive) return null;
  if (places.length > 0) {
    return (
      <View>
        <PlaceRows places={places} onChoose={onChoose} />
      </View>
    );
  }
  if (!isSettled)
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />;
  if (error) return <ErrorNotice error={error} />;
  return <Notice tone="neutral" text={t('explore.places.none')} />;
}
