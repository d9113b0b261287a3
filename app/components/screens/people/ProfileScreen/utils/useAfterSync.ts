import {useEffect, useEffectEvent, useRef} from 'react';
import {usePendingCount} from '@/hooks/usePendingCount';

/** Calls back each time the server has taken the last of the member's waiting changes. */
export function useAfterSync(onSynced: () => void): void {
  const count = usePendingCount();
  const earlierCount = useRef(count);
  const notify = useEffectEvent(onSynced);
  useEffect(() => {
    if (count === 0 && earlierCount.current > 0) notify();
    earlierCount.current = count;
  }, [count]);
}
