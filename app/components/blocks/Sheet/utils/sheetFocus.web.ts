import {useEffect, useState} from 'react';

/** Modal focuses the first thing that it can, even with a tabIndex of -1. Null leaves the attribute out. */
export const UNFOCUSABLE = {tabIndex: null};

/** Modal notes what had the focus too late, when a field with autoFocus has already taken it. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => queueMicrotask(() => opener?.focus({preventScroll: true})), [opener]);
}
