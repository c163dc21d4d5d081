import { formatMinute } from '@naboplass/domain/format';
import { MINUTES_PER_DAY } from '@naboplass/domain/time';
import NativePicker from './NativePicker';

/** Picks minutes since midnight. With `isEnd`, midnight is 24:00. */
export default function TimeInput({ label, value, isEnd, onChange }) {
  const handlePick = (time) => {
    const minute = time.getHours() * 60 + time.getMinutes();
    onChange(isEnd && minute === 0 ? MINUTES_PER_DAY : minute);
  };
  return (
    <NativePicker
      mode="time"
      icon="clock-outline"
      label={label}
      text={formatMinute(value)}
      value={new Date(2001, 0, 10, 0, value)}
      onPick={handlePick}
    />
  );
}
