import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import PriceHeading from '../../money/PriceHeading';
import Card from '../../ui/Card';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import StatusLabel from './StatusLabel';

export default function OfferCard({ offer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id: offerId, space, status, totalOre } = offer;

  return (
    <Card onPress={() => navigation.navigate('OfferDetail', { offerId })}>
      <Stack gap="xs">
        <PriceHeading title={space?.title ?? t('messaging.offer.hiddenSpace')} ore={totalOre} />
        <Text>{format.stay(offer)}</Text>
        <Stack row wrap spread gap="sm">
          <StatusLabel status={status} />
          {space && (
            <Text variant="caption">
              {t('messaging.offer.distance', { distance: format.distance(space.distanceM) })}
            </Text>
          )}
        </Stack>
      </Stack>
    </Card>
  );
}
