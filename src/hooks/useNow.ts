import { startOfMinute } from 'date-fns/startOfMinute';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from './useRuntime';

const CLOCK_POLL_INTERVAL_MS = 15_000;

function getCurrentMinute(): number {
  return startOfMinute(Date.now()).getTime();
}

/** Returns the current time to the minute, and re-renders when the minute changes. */
export function useNow(): Date {
  const { appState } = useServices();
  const [minute, setMinute] = useState(getCurrentMinute);

  useEffect(() => {
    const updateMinute = (): void => setMinute(getCurrentMinute());
    const interval = setInterval(updateMinute, CLOCK_POLL_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateMinute);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [appState]);

  return useMemo(() => new Date(minute), [minute]);
}
