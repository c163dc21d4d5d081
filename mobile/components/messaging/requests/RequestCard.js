import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import Card from '../../ui/Card';
import OsloTimeNote from '../../ui/OsloTimeNote';
import Stack from '../../ui/Stack';
import StatusPill from '../../ui/StatusPill';
import Text from '../../ui/Text';
import StatusLabel from './StatusLabel';

export default function RequestCard({ request, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { areaName, radiusKm, vehicle, note, status, offerCount } = request;
  const facts = [
    t('messaging.requests.within', { distance: format.distance(radiusKm * 1000) }),
    vehicle && t('vehicles.size', vehicle),
    vehicle?.isEv && t('messaging.requests.electric'),
  ];

  return (
    <Card onPress={onPress}>
      <Stack gap="xs">
        <Text variant="rowStrong">{areaName ?? t('messaging.requests.unnamedArea')}</Text>
        <Text>{format.stay(request)}</Text>
        <OsloTimeNote at={request.start} />
        <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        {note ? <Text>{t('messaging.requests.quoted', { note })}</Text> : null}
      </Stack>
      <Stack row wrap gap="sm">
        <StatusLabel status={status} />
        {offerCount > 0 && (
          <StatusPill
            tone="brand"
            text={t('messaging.requests.offerCount', { count: offerCount })}
          />
        )}
      </Stack>
    </Card>
  );
}
