import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../theme';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import { LAYER_COLORS } from './days';

const SWATCHES = {
  ...Object.fromEntries(
    Object.entries(LAYER_COLORS).map(([name, backgroundColor]) => [name, { backgroundColor }]),
  ),
  blocked: { backgroundColor: colors.errorTint, borderWidth: 1, borderColor: colors.errorText },
};

export default function Legend() {
  const { t } = useTranslation();
  return (
    <Stack row wrap gap="field" style={styles.legend}>
      {Object.entries(SWATCHES).map(([name, swatch]) => (
        <Stack key={name} row gap="xs">
          <View style={[styles.swatch, swatch]} />
          <Text variant="small">{t(`owner.calendar.legend.${name}`)}</Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', rowGap: 0 },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
