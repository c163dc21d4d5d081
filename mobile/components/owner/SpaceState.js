import { osloDate } from '@naboplass/domain/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import StatusPill from '../ui/StatusPill';

const TONES = { free: 'success', taken: 'brand', closed: 'neutral' };

export default function SpaceState({ space: { hiddenReason, state } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = osloDate(useNow());

  if (hiddenReason === 'paused') return <StatusPill icon="pause" text={t('owner.state.paused')} />;
  if (hiddenReason) {
    return <StatusPill tone="error" icon="eye-off-outline" text={t('owner.state.hidden')} />;
  }
  const { kind, until } = state;
  const when = until && (osloDate(until) === today ? format.time(until) : format.dayTime(until));
  return (
    <StatusPill
      tone={TONES[kind]}
      text={until ? t(`owner.state.until.${kind}`, { when }) : t(`owner.state.now.${kind}`)}
    />
  );
}
