import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useReducer } from 'react';

/** Returns the current time, and renders again at the start of each minute. */
export function useCurrentTime(): Date {
  const [, requestRender] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const timeoutId = setTimeout(
      requestRender,
      millisecondsInMinute - (Date.now() % millisecondsInMinute),
    );
    return () => clearTimeout(timeoutId);
  });

  return new Date();
}
