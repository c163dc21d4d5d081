import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Refetches a query when the user comes back to its screen, for changes that no event tells of. */
export function useRefetchOnReturn({ refetch }) {
  const hasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasLeft.current) refetch();
      return () => {
        hasLeft.current = true;
      };
    }, [refetch]),
  );
}
