import {ENTRY_KINDS, isGpsType, type EntryType} from '../entries/entryKinds';

export const MILESTONES = [
  {kind: 'first entry', metres: 0},
  {kind: 'first 5 km', metres: 5_000},
  {kind: 'first 10 km', metres: 10_000},
] as const;

type Candidate = {id: string; type: EntryType; startedAt: string; distanceM?: number | null};

export type Achievement = {kind: typeof MILESTONES[number]['kind']; type: EntryType; entryId: string; startedAt: string};

/** Achievements follow from the entries, given in any order, so deleting or backdating one corrects them. */
export function achievementsOf(entries: readonly Candidate[]): Achievement[] {
  const earnersByType = new Map<EntryType, {entry: Candidate; time: number}[]>();
  for (const entry of entries) {
    const time = Date.parse(entry.startedAt);
    const reachedM = isGpsType(entry.type) ? entry.distanceM ?? 0 : 0;
    const earners = earnersByType.get(entry.type) ?? [];
    earnersByType.set(entry.type, earners);
    MILESTONES.forEach(({metres}, index) => {
      const held = earners[index];
      const isEarlier = !held || time < held.time || (time === held.time && entry.id < held.entry.id);
      if (reachedM >= metres && isEarlier) earners[index] = {entry, time};
    });
  }
  return [...earnersByType].flatMap(([type, earners]) => MILESTONES.flatMap(({kind}, index) => {
    const entry = earners[index]?.entry;
    return entry ? [{kind, type, entryId: entry.id, startedAt: entry.startedAt}] : [];
  }));
}

/** "First ride", "First 5 km ride". */
export const achievementTitle = ({kind, type}: Achievement): string =>
  `${kind.replace('first', 'First').replace(' entry', '')} ${ENTRY_KINDS[type].noun}`;
