import type {EntrySummary, GpsSummary} from '../entries/entrySchemas';
import {isSameValue} from '../history/keepIdentity';

const SHOWN = ['id', 'type', 'startedAt', 'durationSec', 'distanceM', 'start', 'line'] as const;

/** What the map and its list show of an entry. */
export type MapOuting = Pick<GpsSummary, typeof SHOWN[number]>;

const looksAlike = (a: MapOuting, b: MapOuting): boolean => a === b || SHOWN.every((field) => isSameValue(a[field], b[field]));

/** `before` itself if the map would look the same, so that a note, a sync or an indoor entry rebuilds no index. */
export function mapOutingsOf(entries: readonly EntrySummary[], before?: readonly MapOuting[]): readonly MapOuting[] {
  const outings = entries.filter((entry) => 'line' in entry);
  return outings.length === before?.length && outings.every((outing, index) => looksAlike(outing, before[index]!)) ? before : outings;
}
