import { StyleSheet } from 'react-native';
import { radii } from '../../theme';
import { useHourlyPrice } from '../explore/useHourlyPrice';
import SpacePhoto from '../ui/SpacePhoto';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

/** A space with its hourly price, for lists that have no stay to price. */
export default function ListingLine({ space }) {
  const hourlyPrice = useHourlyPrice();
  const price = space.priceOrePerHour;
  return (
    <Stack row>
      <SpacePhoto thumb path={space.isListed ? space.photos[0] : undefined} style={styles.photo} />
      <Stack grow gap={2}>
        <Text variant="rowStrong">{space.title}</Text>
        <Text variant="caption">{space.address}</Text>
        <Text variant="bodyStrong" color={price ? 'brand' : 'success'}>
          {hourlyPrice(price)}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ photo: { width: 72, height: 72, borderRadius: radii.small } });
