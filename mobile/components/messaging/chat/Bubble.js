import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radii, shadows, spacing } from '../../../theme';
import IconButton from '../../ui/IconButton';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';

const TAIL_RADIUS = 6;

/** With `onReport`, a flag stands beside it. */
export default function Bubble({ message: { text, createdAt }, isMine, startsDay, onReport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const color = isMine ? 'onBrand' : undefined;

  return (
    <Stack gap="sm">
      {startsDay && (
        <Text variant="caption" center>
          {format.day(createdAt)}
        </Text>
      )}
      <Stack row gap="xs" style={isMine && styles.atEnd}>
        <View style={[styles.bubble, isMine ? styles.mine : styles.theirs]}>
          <Text selectable color={color}>
            {text || t('messaging.chat.deleted')}
          </Text>
          <Text variant="small" color={color} style={styles.time}>
            {format.time(createdAt)}
          </Text>
        </View>
        {onReport && (
          <IconButton
            icon="flag-outline"
            color="destructive"
            label={t('messaging.chat.reportThis', { text })}
            onPress={onReport}
          />
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  atEnd: { justifyContent: 'flex-end' },
  bubble: {
    maxWidth: '75%',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.modal,
    ...shadows.card,
  },
  mine: { backgroundColor: colors.brand, borderBottomRightRadius: TAIL_RADIUS },
  theirs: { backgroundColor: colors.page, borderBottomLeftRadius: TAIL_RADIUS },
  time: { alignSelf: 'flex-end' },
});
