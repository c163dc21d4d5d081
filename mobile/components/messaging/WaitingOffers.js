import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { itemsOf } from '../../store/api';
import { useOffersInfiniteQuery } from '../../store/requestsApi';
import Button from '../ui/Button';
import Row from '../ui/Row';

/** The offers that wait for this driver's answer. Several are one row until it is pressed. */
export default function WaitingOffers({ count, last }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const query = useOffersInfiniteQuery({ status: 'sent' });
  const offers = itemsOf(query.data) ?? [];

  if (offers.length === 0 || (count > 1 && !isOpen)) {
    return (
      <Row
        last={last}
        icon="tag-outline"
        label={t('messaging.offer.waiting', { count })}
        onPress={() => setIsOpen(true)}
      />
    );
  }

  return (
    <>
      {offers.map(({ id, space, totalOre, ...stay }, index) => {
        const title = space?.title ?? t('messaging.offer.hiddenSpace');
        return (
          <Row
            key={id}
            last={last && index === offers.length - 1}
            icon="tag-outline"
            label={t('messaging.offer.priced', { price: format.price(totalOre) })}
            detail={isOpen ? `${title}\n${format.stay(stay)}` : title}
            onPress={() => navigation.navigate('OfferDetail', { offerId: id })}
          />
        );
      })}
      {query.hasNextPage && (
        <Button
          compact
          variant="plain"
          title={t('messaging.offer.more')}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
