import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import Icon from '../../ui/Icon';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

export default function MarketplaceOption({ marketplace, isMember, selected, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.option, selected && styles.selected]}
    >
      <Icon name={selected ? 'radiobox-marked' : 'radiobox-blank'} />
      <Stack grow gap={0}>
        <Text variant="bodyStrong">{marketplace.name}</Text>
        <Text variant="caption">
          {t(isMember ? `owner.place.${marketplace.visibility}` : 'owner.place.joins')}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.field,
    padding: spacing.field,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.hairline,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.panel },
});
