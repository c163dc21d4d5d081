import { formatMinute } from '@naboplass/domain/format';
import Select from '../components/ui/Select';

const QUARTERS = Array.from({ length: 96 }, (_, i) => i * 15);

// A list of quarter hours, since not every browser has a time picker or a 24-hour one.
export default function TimeInput({ label, value, isEnd, onChange }) {
  const minutes = new Set([...QUARTERS.map((minute) => minute + (isEnd ? 15 : 0)), value]);
  const options = [...minutes]
    .sort((a, b) => a - b)
    .map((minute) => ({ value: minute, label: formatMinute(minute) }));
  return (
    <Select
      label={label}
      icon="clock-outline"
      value={value}
      options={options}
      onChange={onChange}
    />
  );
}
