import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfigQuery } from '../../../store/accountApi';
import { sizes, spacing } from '../../../theme';
import Icon from '../../ui/Icon';
import Pinned from '../../ui/Pinned';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

/** One-line notes over the list: that this is a demo, and why it does not start from the user. */
export default function ListNotes({ locationStatus, onLocate }) {
  const { t } = useTranslation();
  const { data: config } = useConfigQuery();
  return (
    <Pinned style={styles.notes}>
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
    </Pinned>
  );
}

const styles = StyleSheet.create({
  notes: { paddingTop: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: 6 },
  // The padding makes a thumb's target of one line, and the margins take that room back.
  target: {
    minHeight: sizes.touch,
    paddingVertical: spacing.field,
    marginTop: -spacing.field + 2,
    marginBottom: -spacing.field,
  },
  text: { flex: 1 },
});
