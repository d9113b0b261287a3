import {ENTRY_KINDS, ENTRY_TYPES} from '../entries/entryKinds';
import {formatCount} from '../format/formatCount';
import type {Pin} from './pinTypes';

/** The count on a cluster: exact to 999, then 1.2k, then 12k. It rounds down, so it never claims too many. */
export function pinCountText(count: number): string {
  if (count < 1_000) return String(count);
  return `${count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1_000)}k`;
}

/** What a screen reader says: "Walk", or "5 activities: 3 walks, 2 runs" with the commonest kind first. */
export function spokenPinLabel({count, typeCounts}: Pick<Pin, 'count' | 'typeCounts'>): string {
  const kinds = ENTRY_TYPES
    .map((type, rank) => ({...ENTRY_KINDS[type], rank, share: typeCounts[type] ?? 0}))
    .filter(({share}) => share > 0)
    .sort((a, b) => b.share - a.share || a.rank - b.rank);
  if (count === 1) return kinds[0]!.label;
  return `${formatCount(count, 'activity', 'activities')}: ${kinds.map(({share, noun}) => formatCount(share, noun)).join(', ')}`;
}
