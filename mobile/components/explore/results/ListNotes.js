import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfigQuery } from '../../../store/accountApi';
import { sizes, spacing } from '../../../theme';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

/** One-line notes over the list: that this is a demo, and why it does not start from the user. */
export default function ListNotes({ locationStatus, onLocate }) {
  const { t } = useTranslation();
  const { data: config } = useConfigQuery();
  return (
    <View style={styles.notes}>
      {config?.demo && (
        <View style={styles.line}>
          <Icon name="flask-outline" size={16} color="secondary" />
          <Text variant="small" style={styles.text}>
            {t('common.demo')}
          </Text>
        </View>
      )}
      {['denied', 'unavailable'].includes(locationStatus) && (
        <Touchable style={[styles.line, styles.target]} onPress={onLocate}>
          <Icon name="crosshairs-off" size={16} />
          <Text variant="captionStrong" color="brand" style={styles.text}>
            {t(`explore.location.${locationStatus}`)}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { paddingTop: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: 6 },
  target: { minHeight: sizes.touch, marginTop: -spacing.field + 2, marginBottom: -spacing.field },
  text: { flex: 1 },
});
