import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../store/api';
import { useOffersInfiniteQuery } from '../../store/requestsApi';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Section from '../ui/Section';
import Stack from '../ui/Stack';
import BookingChanges from './BookingChanges';
import OfferCard from './requests/OfferCard';

const SHOWN_OFFERS = 3;

/** The top of the Bookings tab: what its badge counts, and the way to the driver's requests. */
export default function WaitingForYou() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOffersInfiniteQuery({ status: 'sent', limit: SHOWN_OFFERS });
  const offers = itemsOf(query.data) ?? [];

  return (
    <Stack>
      {offers.length > 0 && (
        <Section title={t('messaging.offer.waiting')}>
          {offers.map((offer) => (
            <OfferCard key={offer.id} offer={offer} />
          ))}
        </Section>
      )}
      <BookingChanges />
      <Card rows>
        <Row
          last
          icon="bullhorn-outline"
          label={t('messaging.requests.mine')}
          detail={query.hasNextPage ? t('messaging.offer.more') : undefined}
          onPress={() => navigation.navigate('MyRequests')}
        />
      </Card>
    </Stack>
  );
}
