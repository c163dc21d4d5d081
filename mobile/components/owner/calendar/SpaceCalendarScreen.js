import { addMonths, boundsOf } from '@naboplass/domain/periods';
import { exceptionsAhead, withDates, withoutDates } from '@naboplass/domain/schedule';
import { calendarDate } from '@naboplass/domain/schemas/fields';
import { osloDate, toIso } from '@naboplass/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../../hooks/useAction';
import { useNow } from '../../../hooks/useNow';
import { useSpaceCalendarQuery } from '../../../store/mySpacesApi';
import { useSpaceQuery } from '../../../store/searchApi';
import { spacing } from '../../../theme';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import MonthGrid from '../../ui/MonthGrid';
import QueryStatus from '../../ui/QueryStatus';
import Screen from '../../ui/Screen';
import Text from '../../ui/Text';
import ClashModal from '../ClashModal';
import HiddenNotice from '../HiddenNotice';
import { MONTHS_AHEAD } from '../hours/DateRangePicker';
import Exceptions from '../hours/Exceptions';
import { useSafeEdit } from '../useSafeEdit';
import DayCard from './DayCard';
import DayCell from './DayCell';
import Legend from './Legend';
import { dayOf } from './days';

const dateSchema = calendarDate().required();
const UNKNOWN = { open: [], visits: [], blockedDates: [] };

export default function SpaceCalendarScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { spaceId, date: linked } = route.params;
  const now = useNow();
  const today = osloDate(now);
  const [chosen, setChosen] = useState(() => (dateSchema.isValidSync(linked) ? linked : null));
  const date = chosen ?? today;
  const month = date.slice(0, 7);
  const [from, to] = boundsOf(month).map(toIso);
  const calendar = useSpaceCalendarQuery({ id: spaceId, from, to });
  const spaceQuery = useSpaceQuery(spaceId);
  const space = spaceQuery.data;
  const { edit, question } = useSafeEdit();
  const change = useAction((changes) => edit(space, changes).finally(spaceQuery.refetch));
  const title = t('owner.calendar.title');

  if (!space || !calendar.data) {
    return (
      <Screen title={title}>
        <QueryStatus query={space ? calendar : spaceQuery} />
      </Screen>
    );
  }

  const isLocked = space.hiddenReason === 'removed_by_admin';
  const exceptions = exceptionsAhead(space, now);
  const isBlocked = exceptions.blockedDates.includes(date);
  const toggled = isBlocked ? withoutDates : withDates;
  const footer = !isLocked && (
    <Button
      writes
      variant="secondary"
      title={t(isBlocked ? 'owner.calendar.unblock' : 'owner.calendar.block')}
      disabled={date < today}
      busy={change.busy}
      onPress={() =>
        change.run({ blockedDates: toggled(exceptions.blockedDates, { first: date, last: date }) })
      }
    />
  );
  const editAction = !isLocked && {
    icon: 'pencil-outline',
    label: t('owner.card.edit', { title: space.title }),
    onPress: () => navigation.navigate('SpaceForm', { spaceId, step: 'hours' }),
  };

  return (
    <Screen
      title={title}
      action={editAction}
      footer={footer}
      onRefresh={() => Promise.all([calendar.refetch(), spaceQuery.refetch()])}
    >
      <Text variant="subheader">{space.title}</Text>
      <HiddenNotice space={space} />
      <Card style={styles.month}>
        <MonthGrid
          month={month}
          maxMonth={addMonths(today.slice(0, 7), MONTHS_AHEAD)}
          onMonthChange={(next) => setChosen(today.startsWith(next) ? null : `${next}-01`)}
          renderDay={(day) => (
            <DayCell
              day={dayOf(calendar.currentData ?? UNKNOWN, day)}
              today={today}
              selected={day === date}
              onPress={() => setChosen(day)}
            />
          )}
        />
        <Legend />
      </Card>
      {calendar.currentData ? (
        <DayCard day={dayOf(calendar.currentData, date)} />
      ) : (
        <QueryStatus query={calendar} />
      )}
      {!isLocked && (
        <Card>
          <Exceptions {...exceptions} writes onChange={change.run} />
        </Card>
      )}
      {question && <ClashModal {...question} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm },
});
