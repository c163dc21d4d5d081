import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { radii } from '../../theme';
import SpacePhoto from '../ui/SpacePhoto';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

/** A space with its hourly price, for lists that have no stay to price. */
export default function ListingLine({ space }) {
  const { t } = useTranslation();
  const format = useFormat();
  const price = space.priceOrePerHour;
  return (
    <Stack row>
      <SpacePhoto thumb path={space.isListed ? space.photos[0] : undefined} style={styles.photo} />
      <Stack grow gap={2}>
        <Text variant="rowStrong">{space.title}</Text>
        <Text variant="caption">{space.address}</Text>
        <Text variant="bodyStrong" color={price ? 'brand' : 'success'}>
          {price ? t('common.perHour', { price: format.money(price) }) : t('common.free')}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ photo: { width: 72, height: 72, borderRadius: radii.small } });
