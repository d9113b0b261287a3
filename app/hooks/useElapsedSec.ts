import {elapsedSec, type Session} from '@journal/core/tracking/session';
import {useCallback, useSyncExternalStore} from 'react';

// Well under a second, so that the clock never seems to skip one. Only a new value redraws.
const POLL_MS = 250;

export function useElapsedSec(session: Session | null): number {
  const isRunning = session?.state === 'running';
  const subscribe = useCallback((onTick: () => void) => {
    const timer = isRunning ? setInterval(onTick, POLL_MS) : undefined;
    return () => clearInterval(timer);
  }, [isRunning]);
  return useSyncExternalStore(subscribe, () => session ? elapsedSec(session, Date.now()) : 0);
}
