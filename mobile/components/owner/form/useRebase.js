import { useEffect, useState } from 'react';
import { changedFields, pick, rebase } from './draft';

/** Moves the draft on to a newer version of its space when one arrives, and says what differs. */
export function useRebase(draft, fresh, isEnabled) {
  const [conflict, setConflict] = useState(null);
  const { origin, values, restart } = draft;
  const isBehind = isEnabled && fresh.version > origin.version;

  useEffect(() => {
    if (!isBehind) return;
    const { merged, ...differences } = rebase(origin.base, values, fresh.base);
    const hasEdits = changedFields(origin.base, values).length > 0;
    if (hasEdits && differences.theirs.length > 0) setConflict(differences);
    restart(fresh, merged);
  }, [isBehind, origin, values, fresh, restart]);

  function keepTheirs() {
    restart(fresh, { ...values, ...pick(fresh.base, conflict.contested) });
    setConflict(null);
  }

  return { conflict, keepTheirs };
}
