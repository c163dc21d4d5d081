import { isAdmin } from '@naboplass/domain/membership';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import Stack from '../../ui/Stack';
import StatusPill from '../../ui/StatusPill';
import Text from '../../ui/Text';

const TONES = { approved: 'success', pending: 'waiting', rejected: 'error', removed: 'error' };
const ICONS = { open: 'earth', private: 'lock-outline' };

export default function MarketplaceSummary({ marketplace }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, areaName, visibility, membership, memberCount, distanceM, radiusKm } = marketplace;
  const facts = [
    areaName,
    distanceM !== undefined &&
      t('community.marketplace.away', { distance: format.distance(distanceM) }),
    t('community.marketplace.radius', { distance: format.distance(radiusKm * 1000) }),
    memberCount !== undefined && t('community.marketplace.members', { count: memberCount }),
  ];

  return (
    <Stack gap="sm">
      <Stack gap={2}>
        <Text variant="subheader">{name}</Text>
        <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
      </Stack>
      <Stack row wrap gap="sm">
        <StatusPill
          icon={ICONS[visibility]}
          text={t(`community.marketplace.visibility.${visibility}`)}
        />
        {membership && (
          <StatusPill
            tone={TONES[membership.status]}
            text={t(
              `community.membership.status.${isAdmin(membership) ? 'admin' : membership.status}`,
            )}
          />
        )}
      </Stack>
    </Stack>
  );
}
