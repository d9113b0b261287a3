import {pathLength} from '../geo/pathLength';
import {outlineTrack} from '../lines/outlineTrack';
import {measureTrack} from '../tracking/measureTrack';
import {splitAtPauses} from '../tracking/splitAtPauses';
import type {EntrySummary, FullEntry, NewEntry} from './entrySchemas';

function summarizeEntry(entry: FullEntry): EntrySummary {
  if (!('points' in entry)) return entry;
  const {points, tags, ...summary} = entry;
  return summary;
}

function measureEntry(entry: NewEntry): FullEntry {
  if (!('points' in entry)) return entry;
  const given = splitAtPauses(entry.points);
  // A converted route's times are made up, so its speeds say nothing.
  const {distanceM, segments} = entry.source === 'converted' ? {distanceM: pathLength(given), segments: given} : measureTrack(given);
  const first = segments[0]?.[0];
  return {...entry, points: segments.flat(), distanceM, start: first ? {lat: first.lat, lng: first.lng} : null, line: outlineTrack(segments)};
}

/** The device and the server both call this, so a pending entry reads the same once it has synced. */
export function completeEntry(entry: NewEntry): {full: FullEntry; summary: EntrySummary} {
  const full = measureEntry(entry);
  return {full, summary: summarizeEntry(full)};
}
