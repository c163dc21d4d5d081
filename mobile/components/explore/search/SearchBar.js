import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import Icon from '../../ui/Icon';
import IconButton from '../../ui/IconButton';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

/** Says where the search is, and opens the address search. */
export default function SearchBar({ place, onPress, onClear }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Touchable
        label={place ? t('explore.places.change', { place }) : t('explore.places.title')}
        style={styles.target}
        onPress={onPress}
      >
        <Icon name="magnify" size={24} />
        <Text
          variant={place ? 'rowStrong' : 'row'}
          color={place ? 'title' : 'secondary'}
          numberOfLines={1}
          dataSet={{ mayTruncate: '' }}
          style={styles.text}
        >
          {place ?? t('explore.places.title')}
        </Text>
      </Touchable>
      {onClear && (
        <IconButton
          icon="close"
          color="secondary"
          label={t('explore.places.clear')}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
    ...shadows.tabBar,
  },
  target: {
    flex: 1,
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
  },
  text: { flex: 1 },
});
