import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import Row from '../../ui/Row';

/** The booking or offer that a conversation is about, and the way to it. */
export default function ConversationSubject({ conversation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { bookingId, offerId, spaceTitle } = conversation;
  const route = bookingId ? ['BookingDetail', { bookingId }] : ['OfferDetail', { offerId }];

  return (
    <Row
      last
      icon={bookingId ? 'calendar-check-outline' : 'tag-outline'}
      label={spaceTitle ?? t('messaging.offer.hiddenSpace')}
      detail={format.stay(conversation)}
      onPress={() => navigation.navigate(...route, { pop: true })}
    />
  );
}
