import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useRemembered } from '../../hooks/useRemembered';
import { radii, spacing } from '../../theme';
import Card from '../ui/Card';
import FigureStrip from '../ui/FigureStrip';
import Icon from '../ui/Icon';
import Section from '../ui/Section';
import SpacePhoto from '../ui/SpacePhoto';
import Stack from '../ui/Stack';
import StatusPill from '../ui/StatusPill';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import HiddenNotice from './HiddenNotice';
import SpaceActions from './SpaceActions';
import SpaceState from './SpaceState';
import VisitRow from './VisitRow';
import { draftKey } from './form/draft';

export default function OwnSpaceCard({ space }) {
  const { t } = useTranslation();
  const { money, price } = useFormat();
  const navigation = useNavigation();
  const { id: spaceId, title, priceOrePerHour, nextBooking } = space;
  const [draft] = useRemembered(draftKey({ spaceId }));

  const figures = [
    { value: price(priceOrePerHour), label: t('owner.card.perHour') },
    { value: space.upcomingCount, label: t('owner.card.upcoming') },
    { value: money(space.monthEarningsOre), label: t('owner.card.thisMonth') },
  ];

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('SpaceCalendar', { spaceId })}
        style={styles.head}
      >
        <SpacePhoto thumb path={space.photos[0]} style={styles.photo} />
        <Stack grow gap={0}>
          <Text variant="subheader" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text variant="caption">{space.address}</Text>
          <Text variant="caption">{space.marketplaceName}</Text>
        </Stack>
        <View role="img" aria-label={t('owner.calendar.title')}>
          <Icon name="calendar-month-outline" size={24} />
        </View>
      </Touchable>
      <Stack row wrap gap="xs">
        <SpaceState space={space} />
        {draft && <StatusPill tone="waiting" text={t('owner.card.unsaved')} />}
      </Stack>
      <HiddenNotice space={space} />
      <FigureStrip figures={figures} />
      {nextBooking && (
        <Section title={t(nextBooking.status === 'active' ? 'owner.card.now' : 'owner.card.next')}>
          <VisitRow
            visit={nextBooking}
            onPress={() =>
              navigation.navigate('BookingDetail', { bookingId: nextBooking.bookingId })
            }
          />
        </Section>
      )}
      <SpaceActions space={space} />
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.field },
  photo: { width: 68, height: 68, borderRadius: radii.small },
});
