import { toMs } from '@naboplass/domain/time';
import { useNow } from '../../../hooks/useNow';

/** What is left of a hold, in seconds and as `14:05`. */
export function useHoldCountdown({ expiresAt }) {
  const now = useNow(1000);
  const seconds = Math.max(0, Math.floor((toMs(expiresAt) - now) / 1000));
  return { seconds, text: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}` };
}
