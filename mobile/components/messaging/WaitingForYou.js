import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../store/api';
import { useOffersInfiniteQuery } from '../../store/requestsApi';
import Button from '../ui/Button';
import Section from '../ui/Section';
import BookingChanges from './BookingChanges';
import OfferCard from './requests/OfferCard';

const SHOWN_OFFERS = 3;

/** The top of the Bookings tab: what its badge counts. */
export default function WaitingForYou() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOffersInfiniteQuery({ status: 'sent', limit: SHOWN_OFFERS });
  const offers = itemsOf(query.data) ?? [];

  return (
    <>
      {offers.length > 0 && (
        <Section title={t('messaging.offer.waiting')}>
          {offers.map((offer) => (
            <OfferCard key={offer.id} offer={offer} />
          ))}
          {query.hasNextPage && (
            <Button
              compact
              variant="plain"
              title={t('messaging.offer.more')}
              onPress={() => navigation.navigate('MyRequests')}
            />
          )}
        </Section>
      )}
      <BookingChanges />
    </>
  );
}
