import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../hooks/useOnline';
import { usePersonName } from '../../../hooks/usePersonName';
import { now } from '../../../utils/serverClock';
import ReportModal from '../../community/ReportModal';
import Card from '../../ui/Card';
import Row from '../../ui/Row';
import CancelBookingModal from '../CancelBookingModal';
import { canStillMeet, otherParty, spaceOf } from '../parties';
import { oneHourLonger, sameHoursAgain } from './nextStays';
import RefundModal from './RefundModal';
import StatementModal from './StatementModal';

/** What can be done with a booking, but for the action that stands `inFooter`. */
export default function BookingActions({ booking, inFooter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const nameOf = usePersonName();
  const [modal, setModal] = useState(null);
  const { id, spaceId, role, actions } = booking;
  const other = otherParty(booking);
  const book = (params) => navigation.navigate('BookingSummary', { spaceId, ...params });
  const handleClose = () => setModal(null);

  // An owner who has yet to answer has Reject for that.
  const own = actions.filter((action) => action !== 'cancel' || !actions.includes('reject'));
  const allowed = [
    ...own,
    'report',
    ...(role === 'driver' && canStillMeet(booking) ? ['again'] : []),
  ];
  const rows = [
    {
      action: 'extend',
      icon: 'clock-plus-outline',
      open: () => book(oneHourLonger(booking)),
    },
    { action: 'again', icon: 'repeat', open: () => book(sameHoursAgain(booking, now())) },
    {
      action: 'receipt',
      icon: 'receipt-text-outline',
      open: () => navigation.navigate('Receipt', { bookingId: id }),
    },
    { action: 'claim', icon: 'car-off' },
    { action: 'object', icon: 'hand-back-right-outline' },
    { action: 'refund', icon: 'cash-refund' },
    { action: 'report', icon: 'flag-outline' },
    { action: 'cancel', icon: 'calendar-remove-outline' },
  ].filter(({ action }) => allowed.includes(action) && action !== inFooter);

  const reportTargets = [
    { type: 'user', id: other.id, label: nameOf(other) },
    ...(role === 'driver'
      ? [{ type: 'space', id: spaceId, label: spaceOf(booking, t).title }]
      : []),
  ];

  return (
    <Card rows>
      {rows.map(({ action, icon, open = () => setModal(action) }, index) => (
        <Row
          key={action}
          icon={icon}
          label={t(`bookings.actions.${action}`)}
          destructive={action === 'cancel'}
          disabled={!isOnline}
          onPress={open}
          last={index === rows.length - 1}
        />
      ))}
      {modal === 'cancel' && <CancelBookingModal bookingId={id} onClose={handleClose} />}
      {modal === 'refund' && <RefundModal booking={booking} onClose={handleClose} />}
      {(modal === 'claim' || modal === 'object') && (
        <StatementModal bookingId={id} action={modal} onClose={handleClose} />
      )}
      {modal === 'report' && <ReportModal targets={reportTargets} onClose={handleClose} />}
    </Card>
  );
}
