import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import IconButton from '../../ui/IconButton';
import SpacePhoto from '../../ui/SpacePhoto';
import Stack from '../../ui/Stack';
import StatusPill from '../../ui/StatusPill';

export default function PhotoTile({ path, number, isLast, onMove, onRemove }) {
  const { t } = useTranslation();
  return (
    <View style={styles.tile}>
      <SpacePhoto
        thumb
        path={path}
        label={t('owner.photos.numbered', { number })}
        style={styles.photo}
      />
      {number === 1 && (
        <View style={styles.cover}>
          <StatusPill tone="brand" text={t('owner.photos.cover')} />
        </View>
      )}
      <Stack row spread gap={0}>
        <IconButton
          icon="arrow-left"
          label={t('owner.photos.moveEarlier', { number })}
          disabled={number === 1}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="trash-can-outline"
          color="destructive"
          label={t('owner.photos.remove', { number })}
          onPress={onRemove}
        />
        <IconButton
          icon="arrow-right"
          label={t('owner.photos.moveLater', { number })}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '48%',
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
  photo: { aspectRatio: 4 / 3 },
  cover: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
