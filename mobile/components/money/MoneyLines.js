import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Row from '../ui/Row';

const ICONS = {
  charge: 'credit-card-outline',
  refund: 'cash-refund',
  dispute: 'scale-balance',
  payout: 'bank-outline',
};

const STATE_COLORS = {
  on_its_way: 'waiting',
  waiting: 'waiting',
  open: 'waiting',
  failed: 'destructive',
  cancelled: 'secondary',
  reversed: 'secondary',
};

/** A payment's charge, refunds, dispute and payout, as Rows that say where each stands. */
export default function MoneyLines({ lines }) {
  const { t } = useTranslation();
  const format = useFormat();

  function detailOf({ kind, state, reason, at }) {
    const status = t(`money.lines.${kind}.${state}`, { time: format.dayTime(at) });
    const reasons = kind === 'payout' ? 'waitingFor' : 'refundReasons';
    return reason ? `${t(`money.${reasons}.${reason}`)}\n${status}` : status;
  }

  return lines.map((line, index) => (
    <Row
      key={`${line.kind} ${line.id}`}
      icon={ICONS[line.kind]}
      label={t(`money.lines.${line.kind}.title`)}
      detail={detailOf(line)}
      value={format.money(line.amountOre)}
      valueColor={STATE_COLORS[line.state] ?? (line.kind === 'refund' ? 'success' : undefined)}
      last={index === lines.length - 1}
    />
  ));
}
