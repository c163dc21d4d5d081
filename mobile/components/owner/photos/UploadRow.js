import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import { errorText } from '../../../utils/feedback';
import Button from '../../ui/Button';
import Notice from '../../ui/Notice';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';

export default function UploadRow({ item: { asset, progress, error }, onRetry, onDismiss }) {
  const { t } = useTranslation();
  const name = asset.fileName ?? t('owner.photos.unnamed');

  if (error) {
    const canRetry = !error.fields;
    return (
      <Notice tone="error" text={`${name}: ${errorText(error)}`}>
        <Stack row wrap>
          {canRetry && (
            <Button compact variant="secondary" title={t('common.retry')} onPress={onRetry} />
          )}
          <Button compact variant="secondary" title={t('common.remove')} onPress={onDismiss} />
        </Stack>
      </Notice>
    );
  }

  const label = t('owner.photos.uploading', { name });
  const percent = Math.round(progress * 100);
  return (
    <View style={styles.row}>
      <Text variant="captionStrong">{label}</Text>
      <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    padding: spacing.field,
    borderRadius: radii.card,
    backgroundColor: colors.panel,
  },
  track: { borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.pinRim },
  done: { height: 6, minWidth: 6, backgroundColor: colors.brand },
});
