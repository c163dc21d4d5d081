import { MAX_PHOTOS } from '@naboplass/domain/schemas/space';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../../hooks/useOnline';
import { colors, radii, spacing } from '../../../theme';
import { choosePhotos } from '../../../utils/photos';
import ErrorNotice from '../../ui/ErrorNotice';
import Field from '../../ui/Field';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import PhotoTile from '../photos/PhotoTile';
import UploadRow from '../photos/UploadRow';

export default function PhotosStep({ form, values: { photos }, uploads }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [error, setError] = useState(null);
  const room = MAX_PHOTOS - photos.length - uploads.items.length;

  async function handleAdd() {
    setError(null);
    const assets = await choosePhotos(room).catch((refusal) => {
      setError(refusal);
      return [];
    });
    assets.slice(0, room).forEach(uploads.start);
    if (assets.length > room) setError({ code: 'over_limit', limit: 'photos' });
  }

  const without = (path) => photos.filter((other) => other !== path);

  function handleMove(path, toIndex) {
    const moved = without(path);
    moved.splice(toIndex, 0, path);
    form.setValue('photos', moved);
  }

  return (
    <>
      <Field reason={form.formState.errors.photos?.message}>
        <View style={styles.grid}>
          {photos.map((path, index) => (
            <PhotoTile
              key={path}
              path={path}
              number={index + 1}
              isLast={index === photos.length - 1}
              onMove={(step) => handleMove(path, index + step)}
              onRemove={() => form.setValue('photos', without(path))}
            />
          ))}
          {room > 0 && (
            <Touchable
              disabled={!isOnline}
              onPress={handleAdd}
              style={[styles.add, photos.length % 2 === 1 && styles.half]}
            >
              <Icon name="camera-plus-outline" size={32} />
              <Text variant="bodyStrong" color="brand" center>
                {t('owner.photos.add')}
              </Text>
              <Text variant="caption" center>
                {t('owner.photos.room', { count: room })}
              </Text>
            </Touchable>
          )}
        </View>
      </Field>
      {uploads.items.map((item) => (
        <UploadRow
          key={item.asset.uri}
          item={item}
          onRetry={() => uploads.start(item.asset)}
          onDismiss={() => uploads.dismiss(item.asset)}
        />
      ))}
      <ErrorNotice error={error} />
      <Text variant="caption">{t('owner.photos.privacy')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.field,
  },
  add: {
    width: '100%',
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.field,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: colors.panel,
  },
  half: { width: '48%' },
});
