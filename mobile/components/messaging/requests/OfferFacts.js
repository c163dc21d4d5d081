import { formatPlate } from '@naboplass/domain/format';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { usePersonName } from '../../../hooks/usePersonName';
import Card from '../../ui/Card';
import OsloTimeNote from '../../ui/OsloTimeNote';
import PriceRows from '../../ui/PriceRows';
import Row from '../../ui/Row';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import StatusLabel from './StatusLabel';

/** What is offered, by whom and at what price. */
export default function OfferFacts({ offer, isDriver }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = usePersonName();
  const navigation = useNavigation();
  const { space, spaceId, start, end, status, plate, owner, expiresAt } = offer;

  return (
    <>
      <Card>
        <StatusLabel status={status} />
        <Stack gap="xs">
          <Text variant="title" heading>
            {space?.title ?? t('messaging.offer.hiddenSpace')}
          </Text>
          {space && (
            <Text color="secondary">
              {`${space.address} · ${t('messaging.offer.distance', { distance: format.distance(space.distanceM) })}`}
            </Text>
          )}
        </Stack>
        <Text variant="rowStrong">{format.stay(offer)}</Text>
        <OsloTimeNote at={start} />
      </Card>
      <Card rows>
        <PriceRows amounts={offer} stay={offer} />
      </Card>
      <Card rows>
        {status === 'sent' && (
          <Row
            icon="timer-sand"
            label={t('messaging.offer.expires')}
            value={format.dayTime(expiresAt)}
          />
        )}
        {plate && (
          <Row icon="car-outline" label={t('vehicles.vehicle')} value={formatPlate(plate)} />
        )}
        {isDriver ? (
          <Row
            last={!space}
            icon="account-outline"
            label={t('messaging.offer.owner')}
            value={nameOf(owner)}
          />
        ) : (
          <Row
            last={!space}
            icon="cash"
            label={t('owner.price.youGet')}
            value={format.money(offer.rentOre)}
          />
        )}
        {space && (
          <>
            <Row
              icon="map-marker-outline"
              label={t('messaging.offer.viewSpace')}
              onPress={() => navigation.navigate('SpaceDetail', { spaceId, start, end })}
            />
            <Row
              last
              icon="message-text-outline"
              label={t('messaging.offer.message')}
              onPress={() =>
                navigation.navigate(
                  'Conversation',
                  { conversationId: offer.conversationId },
                  { pop: true },
                )
              }
            />
          </>
        )}
      </Card>
    </>
  );
}
