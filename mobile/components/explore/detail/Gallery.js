import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { colors, radii, sizes, spacing } from '../../../theme';
import IconButton from '../../ui/IconButton';
import SpacePhoto from '../../ui/SpacePhoto';
import Text from '../../ui/Text';

// Only a sideways drag turns the photos, so that the page still scrolls.
const keepScrolling = (gesture) => gesture.activeOffsetX([-10, 10]);

export default function Gallery({ photos }) {
  const { t } = useTranslation();
  const carousel = useRef(null);
  const [shown, setShown] = useState(0);
  const count = photos.length;
  const labelOf = (index) => t('explore.gallery.photo', { number: index + 1, total: count });

  if (count === 0) return <SpacePhoto style={styles.drawing} />;
  if (count === 1) return <SpacePhoto path={photos[0]} label={labelOf(0)} style={styles.frame} />;
  return (
    <View style={styles.frame}>
      <Carousel
        ref={carousel}
        loop
        data={photos}
        style={styles.fill}
        onConfigurePanGesture={keepScrolling}
        onSnapToItem={setShown}
        renderItem={({ item, index }) => (
          <SpacePhoto path={item} label={labelOf(index)} style={styles.fill} />
        )}
      />
      <IconButton
        icon="chevron-left"
        label={t('explore.gallery.previous')}
        style={[styles.arrow, { left: spacing.sm }]}
        onPress={() => carousel.current.prev()}
      />
      <IconButton
        icon="chevron-right"
        label={t('explore.gallery.next')}
        style={[styles.arrow, { right: spacing.sm }]}
        onPress={() => carousel.current.next()}
      />
      <Text aria-hidden variant="captionStrong" style={styles.count}>
        {`${shown + 1} / ${count}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1.6 },
  drawing: { width: '100%', aspectRatio: 2.2 },
  fill: { width: '100%', height: '100%' },
  arrow: {
    position: 'absolute',
    top: '50%',
    marginTop: -sizes.touch / 2,
    backgroundColor: colors.frost,
  },
  count: {
    position: 'absolute',
    right: spacing.field,
    bottom: spacing.field,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
