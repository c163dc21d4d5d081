import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useSendOfferMutation } from '../../../store/requestsApi';
import { showDone } from '../../../utils/feedback';
import PriceHeading from '../../money/PriceHeading';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import Notice from '../../ui/Notice';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import EndOfferButton from './EndOfferButton';
import OpenHoursButton from './OpenHoursButton';
import StatusLabel from './StatusLabel';

/** One of the owner's spaces, as it stands to a request: ready to offer, offered, or why not. */
export default function CandidateCard({ request, candidate }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { spaceId, title, distanceM, amounts, obstacle, offer } = candidate;
  const [sendOffer] = useSendOfferMutation();
  const send = useAction(async () => {
    await sendOffer({ requestId: request.id, spaceId }).unwrap();
    showDone(t('messaging.answer.sent'));
  });
  const canSend = !['sent', 'declined'].includes(offer?.status);

  return (
    <Card>
      <Stack gap="xs">
        <PriceHeading title={title} ore={amounts.rentOre} />
        <Text variant="caption">
          {t('messaging.offer.distance', { distance: format.distance(distanceM) })}
        </Text>
      </Stack>
      {offer && <StatusLabel status={offer.status} />}
      {offer?.status === 'sent' && (
        <Stack row wrap gap="sm">
          <Button
            compact
            variant="secondary"
            title={t('messaging.offer.view')}
            onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
          />
          <EndOfferButton compact offerId={offer.id} action="withdraw" />
        </Stack>
      )}
      {canSend && obstacle && (
        <Notice tone="waiting" text={t([`messaging.answer.${obstacle}`, `errors.${obstacle}`])} />
      )}
      {canSend && obstacle === 'closed' && <OpenHoursButton spaceId={spaceId} stay={request} />}
      {canSend && !obstacle && (
        <Button
          writes
          compact
          title={t('messaging.answer.send')}
          busy={send.busy}
          onPress={send.run}
        />
      )}
    </Card>
  );
}
