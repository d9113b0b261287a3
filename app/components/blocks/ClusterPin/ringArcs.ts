import {ENTRY_TYPES, type EntryType} from '@journal/core/entries/entryKinds';

export type TypeCounts = Partial<Record<EntryType, number>>;

/** One paddle among a thousand runs still gets an arc that can be seen. */
const LEAST_SHARE = 0.06;

/** Each kind's arc of the ring, as shares of a full turn. Kinds keep one order, so that rings can be compared. */
export function ringArcs(typeCounts: TypeCounts): {type: EntryType; start: number; share: number}[] {
  const kinds = ENTRY_TYPES.map((type) => ({type, count: typeCounts[type] ?? 0})).filter(({count}) => count > 0);
  const total = kinds.reduce((sum, {count}) => sum + count, 0);
  let end = 0;
  return kinds.map(({type, count}) => {
    const share = LEAST_SHARE + (1 - LEAST_SHARE * kinds.length) * count / total;
    const start = end;
    end += share;
    return {type, start, share};
  });
}
