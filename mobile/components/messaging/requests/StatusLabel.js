import { useTranslation } from 'react-i18next';
import StatusPill from '../../ui/StatusPill';

const TONES = { open: 'waiting', sent: 'waiting', fulfilled: 'success', accepted: 'success' };

/** The status of a request or of an offer. */
export default function StatusLabel({ status }) {
  const { t } = useTranslation();
  return <StatusPill text={t(`messaging.statuses.${status}`)} tone={TONES[status]} />;
}
