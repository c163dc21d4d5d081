import { useTranslation } from 'react-i18next';
import StatusPill from '../ui/StatusPill';

const LOOKS = {
  pending: { tone: 'waiting', icon: 'timer-sand' },
  confirmed: { tone: 'success', icon: 'check' },
  active: { tone: 'brand', icon: 'parking' },
  completed: { tone: 'neutral', icon: 'check-all' },
  cancelled: { tone: 'error', icon: 'close' },
  rejected: { tone: 'error', icon: 'close' },
};

export default function BookingStatus({ status }) {
  const { t } = useTranslation();
  return <StatusPill text={t(`bookings.status.${status}`)} {...LOOKS[status]} />;
}
