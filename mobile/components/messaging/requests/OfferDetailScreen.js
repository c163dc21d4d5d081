import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useMeQuery } from '../../../store/accountApi';
import { useOfferQuery } from '../../../store/requestsApi';
import { errorText } from '../../../utils/feedback';
import ConfirmFooter from '../../bookings/ConfirmFooter';
import TermsCard from '../../bookings/TermsCard';
import { useConfirmCheckout } from '../../bookings/useConfirmCheckout';
import Button from '../../ui/Button';
import Notice from '../../ui/Notice';
import QueryStatus from '../../ui/QueryStatus';
import Screen from '../../ui/Screen';
import EndOfferButton from './EndOfferButton';
import OfferFacts from './OfferFacts';

export default function OfferDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { offerId } = route.params;
  const query = useOfferQuery(offerId);
  const offer = query.currentData;
  const isDriver = useMeQuery().data?.id === offer?.driverId;
  const checkout = useConfirmCheckout(offer?.quoteVersion);
  const title = t('messaging.offer.title');

  if (!offer) {
    return (
      <Screen title={title}>
        <QueryStatus query={query} />
      </Screen>
    );
  }

  const { status, bookingId, totalOre, quoteVersion, obstacle, space } = offer;
  const isWaiting = status === 'sent';

  function renderFooter() {
    if (bookingId) {
      const handlePress = () => navigation.navigate('BookingDetail', { bookingId });
      return <Button title={t('messaging.offer.viewBooking')} onPress={handlePress} />;
    }
    if (!isWaiting) return null;
    if (!isDriver) return <EndOfferButton offerId={offerId} action="withdraw" />;
    return (
      <>
        <ConfirmFooter
          checkout={checkout}
          totalOre={totalOre}
          title={
            totalOre
              ? t('messaging.offer.acceptAndPay', { total: format.money(totalOre) })
              : t('messaging.offer.accept')
          }
          disabled={Boolean(obstacle)}
          onConfirm={() => checkout.confirm({ offerId, quoteVersion })}
        />
        <EndOfferButton compact offerId={offerId} action="decline" />
      </>
    );
  }

  return (
    <Screen title={title} footer={renderFooter()} onRefresh={query.refetch}>
      {obstacle && <Notice tone="error" text={errorText({ code: obstacle })} />}
      <OfferFacts offer={offer} isDriver={isDriver} />
      {isWaiting && isDriver && space && <TermsCard terms={{ ...offer, instantBook: true }} />}
      {isWaiting && isDriver && <Notice text={t('messaging.offer.notHeld')} />}
    </Screen>
  );
}
