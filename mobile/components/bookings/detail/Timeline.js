import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { usePersonName } from '../../../hooks/usePersonName';
import { colors, radii, spacing } from '../../../theme';
import Card from '../../ui/Card';
import Section from '../../ui/Section';
import Text from '../../ui/Text';

export default function Timeline({ booking }) {
  const { t } = useTranslation();
  const { dayTime } = useFormat();
  const nameOf = usePersonName();
  const who = (actor) =>
    actor === 'driver' || actor === 'owner'
      ? nameOf(booking[actor])
      : t(`bookings.actors.${actor}`);

  return (
    <Section title={t('bookings.history')}>
      <Card style={styles.card}>
        {booking.timeline.map(({ action, actor, at }, index) => {
          const isLast = index === booking.timeline.length - 1;
          return (
            <View key={index} style={styles.step}>
              <View style={styles.rail}>
                <View style={styles.dot} />
                {!isLast && <View style={styles.line} />}
              </View>
              <View style={[styles.text, !isLast && styles.spaced]}>
                <Text variant="bodyStrong">{t(`bookings.events.${action}`)}</Text>
                <Text variant="caption">{`${dayTime(at)} · ${who(actor)}`}</Text>
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: spacing.field },
  rail: { alignItems: 'center', top: 6 },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.brand },
  line: { flex: 1, width: 2, backgroundColor: colors.pinRim },
  text: { flex: 1 },
  spaced: { paddingBottom: spacing.field },
});
