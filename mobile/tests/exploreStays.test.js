import { toInterval } from '@naboplass/domain/intervals';
import { osloDay } from '@naboplass/domain/time';
import { oslo, stay } from '../../testing/world';
import { clashOf, describeDay, stayOnDay } from '../components/explore/detail/freeDays';
import { resolveWhen } from '../utils/stays';

const at = (reading) => Date.parse(oslo(reading));
const onFirst = (from, until) => stay(`2027-02-01 ${from}`, `2027-02-01 ${until}`);

test.each([
  ['now', '2027-02-01 12:02', onFirst('12:05', '14:05')],
  ['tonight', '2027-02-01 12:02', onFirst('18:00', '23:00')],
  ['tonight', '2027-02-01 23:58', stay('2027-02-02 00:00', '2027-02-02 03:00')],
  ['tomorrow', '2027-03-27 23:00', stay('2027-03-28 08:00', '2027-03-28 16:00')],
  [onFirst('10:00', '15:00'), '2027-02-01 12:02', onFirst('12:05', '15:00')],
  [onFirst('10:00', '11:00'), '2027-02-01 12:02', onFirst('12:05', '14:05')],
  [{ start: 'soon' }, '2027-02-01 12:02', onFirst('12:05', '14:05')],
])('%j at %s is a stay that can be booked', (when, now, expected) => {
  expect(resolveWhen(when, at(now)).stay).toEqual(expected);
});

test.each([
  ['keeps its hour', [onFirst('08:00', '20:00')], onFirst('10:00', '13:00')],
  [
    'moves to the nearest gap that holds it',
    [onFirst('09:00', '11:00'), onFirst('14:02', '20:00')],
    onFirst('14:05', '17:05'),
  ],
  [
    'is cut to the longest gap',
    [onFirst('07:00', '08:00'), onFirst('15:00', '17:00')],
    onFirst('15:00', '17:00'),
  ],
])('a stay moved to another day %s', (_, free, expected) => {
  const day = { date: '2027-02-01', range: osloDay('2027-02-01') };
  const chosen = stay('2027-01-30 10:00', '2027-01-30 13:00');
  expect(stayOnDay(chosen, day, free.map(toInterval), at('2027-01-29 12:00'))).toEqual(expected);
});

test('today shows only the hours that are left, and none in its last minutes', () => {
  const space = {
    windows: [{ weekday: 1, startMinute: 0, endMinute: 1440 }],
    openPeriods: [],
    blockedDates: [],
  };
  const free = [toInterval(stay('2027-02-01 11:00', '2027-02-02 09:00'))];
  const today = (time) => describeDay('2027-02-01', space, free, at(`2027-02-01 ${time}`));
  expect(today('12:02').free).toEqual([toInterval(stay('2027-02-01 12:05', '2027-02-02 00:00'))]);
  expect(today('23:57')).toMatchObject({ free: [], state: 'over' });
});

test('a stay that is not free is offered the nearest of the same length, if there is one', () => {
  const clash = (wanted) =>
    clashOf(wanted, [toInterval(onFirst('12:00', '16:00'))], at('2027-02-01 08:00'));
  expect(clash(onFirst('12:00', '16:00'))).toBeNull();
  expect(clash(onFirst('15:00', '17:00'))).toEqual({ instead: onFirst('14:00', '16:00') });
  expect(clash(onFirst('10:00', '17:00'))).toEqual({ instead: null });
});
