import {ENTRY_TYPES, type EntryType} from '../entries/entryKinds';

type Measured = {type: EntryType; durationSec: number; distanceM?: number};

export type Totals = {count: number; distanceM: number; durationSec: number};
export type KindTotals = Totals & {type: EntryType};

/** The kinds that have entries, always in the same order, so that a chip never moves under a thumb. */
export function totalsByKind(entries: readonly Measured[]): KindTotals[] {
  const kinds = new Map(ENTRY_TYPES.map((type) => [type, {type, count: 0, distanceM: 0, durationSec: 0}]));
  for (const entry of entries) {
    const kind = kinds.get(entry.type)!;
    kind.count += 1;
    kind.distanceM += entry.distanceM ?? 0;
    kind.durationSec += entry.durationSec;
  }
  return [...kinds.values()].filter((kind) => kind.count > 0);
}

export const sumTotals = (parts: readonly Totals[]): Totals => parts.reduce(
  (sum, part) => ({count: sum.count + part.count, distanceM: sum.distanceM + part.distanceM, durationSec: sum.durationSec + part.durationSec}),
  {count: 0, distanceM: 0, durationSec: 0},
);
