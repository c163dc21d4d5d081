import { isCalendarDate } from '@naboplass/domain/time';
import ValuePill from '../components/ui/ValuePill';
import { useFormat } from '../hooks/useFormat';

// The browser's own input lies unseen over the pill, since it writes dates in its own language.
export default function DateInput({ label, value, min, max, onChange }) {
  const { day } = useFormat();
  return (
    <ValuePill text={day(value)} icon="calendar-blank-outline">
      <input
        type="date"
        aria-label={label}
        value={value}
        min={min}
        max={max}
        onClick={(event) => event.target.showPicker()}
        onChange={({ target }) => isCalendarDate(target.value) && onChange(target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' }}
      />
    </ValuePill>
  );
}
