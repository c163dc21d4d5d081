import { format } from 'date-fns/format';
import { useFormat } from '../hooks/useFormat';
import { localNoon } from '../utils/format';
import NativePicker from './NativePicker';

/** Picks a date written `2027-07-14`, whatever the zone of the device. */
export default function DateInput({ label, value, min, max, onChange }) {
  const { day } = useFormat();
  return (
    <NativePicker
      mode="date"
      icon="calendar-blank-outline"
      label={label}
      text={day(value)}
      value={localNoon(value)}
      minimumDate={min && localNoon(min)}
      maximumDate={max && localNoon(max)}
      onPick={(date) => onChange(format(date, 'yyyy-MM-dd'))}
    />
  );
}
