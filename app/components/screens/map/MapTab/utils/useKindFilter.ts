import type {EntryType} from '@journal/core/entries/entryKinds';
import type {EntrySummary} from '@journal/core/entries/entrySchemas';
import {type KindTotals, totalsByKind} from '@journal/core/stats/totalsByKind';
import {useMemo, useState} from 'react';

export type KindFilter = {
  totals: readonly KindTotals[];
  /** Undefined shows every kind. */
  kinds: ReadonlySet<EntryType> | undefined;
  toggle: (type: EntryType) => void;
  reset: () => void;
};

export function useKindFilter(entries: readonly EntrySummary[]): KindFilter {
  const [picked, setPicked] = useState<readonly EntryType[]>([]);
  return useMemo(() => {
    const totals = totalsByKind(entries);
    // A kind whose last entry is deleted loses its chip, and must not go on filtering unseen.
    const active = picked.filter((type) => totals.some((kind) => kind.type === type));
    return {
      totals,
      kinds: active.length > 0 ? new Set(active) : undefined,
      toggle: (type) => setPicked(active.includes(type) ? active.filter((other) => other !== type) : [...active, type]),
      reset: () => setPicked([]),
    };
  }, [entries, picked]);
}
