import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { itemsOf } from '../../store/api';
import {
  bookingsApi,
  useBookingsInfiniteQuery,
  useHeldCheckoutsQuery,
} from '../../store/bookingsApi';
import WaitingForYou from '../messaging/WaitingForYou';
import Button from '../ui/Button';
import ChipGroup from '../ui/ChipGroup';
import EmptyState from '../ui/EmptyState';
import ListScreen from '../ui/ListScreen';
import OsloTimeNote from '../ui/OsloTimeNote';
import Segments from '../ui/Segments';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import BookingCard from './BookingCard';
import HeldCheckoutCard from './checkout/HeldCheckoutCard';

const PERIODS = ['upcoming', 'active', 'past'];
const ROLES = ['all', 'driver', 'owner'];

const selectActive = bookingsApi.endpoints.bookings.select({ when: 'active' });

export default function BookingsScreen({ navigation }) {
  const { t } = useTranslation();
  const hasActive = useSelector((state) => itemsOf(selectActive(state).data)?.length > 0);
  const [chosenPeriod, setPeriod] = useState(null);
  const [role, setRole] = useState('all');
  const when = chosenPeriod ?? (hasActive ? 'active' : 'upcoming');
  const query = useBookingsInfiniteQuery(role === 'all' ? { when } : { when, role });
  const held = useHeldCheckoutsQuery();
  const options = (values, group) =>
    values.map((value) => ({ value, label: t(`bookings.${group}.${value}`) }));

  const top = (
    <>
      <Stack row wrap spread>
        <Text variant="title" heading>
          {t('common.tabs.Bookings')}
        </Text>
        <Button
          compact
          variant="secondary"
          icon="bullhorn-outline"
          title={t('messaging.requests.mine')}
          onPress={() => navigation.navigate('MyRequests')}
        />
      </Stack>
      {held.data?.map((checkout) => (
        <HeldCheckoutCard key={checkout.id} checkout={checkout} />
      ))}
      <WaitingForYou />
      <Segments
        label={t('bookings.period')}
        options={options(PERIODS, 'periods')}
        value={when}
        onChange={setPeriod}
      />
      <ChipGroup
        label={t('bookings.role')}
        options={options(ROLES, 'roles')}
        value={role}
        onChange={setRole}
      />
      <OsloTimeNote />
    </>
  );
  const next = role === 'owner' ? 'MySpaces' : 'Explore';
  const empty = (
    <EmptyState
      icon="calendar-check-outline"
      title={t(`bookings.empty.${when}`)}
      message={t(`bookings.empty.message${next}`)}
    >
      <Button title={t(`bookings.empty.goTo${next}`)} onPress={() => navigation.navigate(next)} />
    </EmptyState>
  );

  return (
    <ListScreen
      query={query}
      onRefresh={held.refetch}
      top={top}
      empty={empty}
      renderItem={(booking) => <BookingCard booking={booking} />}
    />
  );
}
