import {ENTRY_KINDS, ENTRY_TYPES, type EntryType} from '../entries/entryKinds';
import {formatCount} from '../format/formatCount';
import type {Pin} from './pinTypes';

/** The count on a cluster: exact to 999, then 1.2k, then 12k. It rounds down, so it never claims too many. */
export function pinCountText(count: number): string {
  if (count < 1_000) return String(count);
  return `${count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1_000)}k`;
}

/** What a screen reader says: "Walk", or "5 activities: 3 walks, 2 runs" with the commonest kind first. */
export function spokenPinLabel({count, typeCounts}: Pick<Pin, 'count' | 'typeCounts'>): string {
  const shareOf = (type: EntryType): number => typeCounts[type] ?? 0;
  const types = ENTRY_TYPES.filter(shareOf).sort((a, b) => shareOf(b) - shareOf(a) || ENTRY_TYPES.indexOf(a) - ENTRY_TYPES.indexOf(b));
  if (count === 1) return ENTRY_KINDS[types[0]!].label;
  return `${formatCount(count, 'activity', 'activities')}: ${types.map((type) => formatCount(shareOf(type), ENTRY_KINDS[type].noun)).join(', ')}`;
}
