import { overlaps, toInterval } from '@naboplass/domain/intervals';
import { exceptionsAhead } from '@naboplass/domain/schedule';
import { osloDay } from '@naboplass/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSpaceQuery } from '../../../store/searchApi';
import { now } from '../../../utils/serverClock';
import ClashModal from '../../owner/ClashModal';
import { useQuickEdit } from '../../owner/useQuickEdit';
import Button from '../../ui/Button';

/** Opens a space for just this stay. A day that its owner has blocked is theirs to look at first. */
export default function OpenHoursButton({ spaceId, stay: { start, end } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blockedDates = useSpaceQuery(spaceId).data?.blockedDates;
  const { run, busy, question } = useQuickEdit(spaceId);
  const date = blockedDates?.find((day) => overlaps(osloDay(day), toInterval({ start, end })));

  const withStayOpen = (space) => ({
    openPeriods: [...exceptionsAhead(space, now()).openPeriods, { start, end }],
  });
  const handlePress = () =>
    date
      ? navigation.navigate('SpaceCalendar', { spaceId, date })
      : run(withStayOpen, t('messaging.answer.opened'));

  return (
    <>
      <Button
        compact
        writes
        variant="secondary"
        title={t(date ? 'messaging.answer.seeBlockedDay' : 'messaging.answer.openHours')}
        disabled={!blockedDates}
        busy={busy}
        onPress={handlePress}
      />
      {question && <ClashModal {...question} />}
    </>
  );
}
