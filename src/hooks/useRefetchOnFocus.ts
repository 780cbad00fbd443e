import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';

/** Calls `refetch` whenever the user returns to the calling screen. */
export function useRefetchOnFocus(refetch: () => void): void {
  const isFocused = useIsFocused();
  const wasFocused = useRef(isFocused);
  useEffect(() => {
    const hasReturned = isFocused && !wasFocused.current;
    wasFocused.current = isFocused;
    if (hasReturned) refetch();
  }, [isFocused, refetch]);
}
