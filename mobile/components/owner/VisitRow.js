import { formatPlate } from '@naboplass/domain/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { usePersonName } from '../../hooks/usePersonName';
import { sizes, spacing } from '../../theme';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import Stack from '../ui/Stack';
import StatusPill from '../ui/StatusPill';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const TONES = { held: 'neutral', pending: 'waiting', confirmed: 'success', active: 'success' };

/** Who comes, when and in what. `pill` replaces the status. A hold has no name and no page. */
export default function VisitRow({ visit, pill, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = usePersonName();
  const { driver, vehicle, status, clash } = visit;
  const name = driver ? nameOf(driver) : t('owner.visit.someone');
  const opens = Boolean(onPress && visit.bookingId);
  const Container = opens ? Touchable : Stack;

  return (
    <Container {...(opens && { onPress })} style={styles.row}>
      <Avatar name={driver ? name : '?'} size={40} />
      <Stack grow gap={2}>
        <Stack row spread>
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
          {opens && <Icon name="chevron-right" color="outline" />}
        </Stack>
        <Text variant="caption">{format.stay(visit)}</Text>
        <Stack row wrap gap="xs" style={styles.pills}>
          {pill ?? <StatusPill tone={TONES[status]} text={t(`owner.visit.statuses.${status}`)} />}
          {vehicle && (
            <StatusPill
              icon="car-outline"
              text={vehicle.plate ? formatPlate(vehicle.plate) : t('owner.visit.size', vehicle)}
            />
          )}
          {clash && clash !== 'paused' && (
            <StatusPill
              tone="error"
              icon="alert-outline"
              text={t(`owner.clash.reasons.${clash}`)}
            />
          )}
        </Stack>
      </Stack>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: 'row', gap: spacing.field },
  name: { flexShrink: 1 },
  pills: { marginTop: spacing.xs },
});
