import type {NewEntry, RoutePoint} from '@journal/core/entries/entrySchemas';
import {elapsedSec} from '@journal/core/tracking/session';
import type {LiveSession} from '../types/LiveSession';

/** The entry takes the session's id, so handing it over twice still makes one. */
export function entryOf(session: LiveSession, points: RoutePoint[], routeImageUrl?: string): NewEntry {
  const {id, type, note, isPublic} = session;
  const startedAt = new Date(session.startedAt).toISOString();
  const common = {id, source: 'tracked', startedAt, durationSec: elapsedSec(session, Date.now()), note, isPublic} as const;
  return type === 'gym'
    ? {...common, type, sets: session.sets.map(({id: _id, ...set}) => set)}
    : {...common, type, points, tags: [...session.tags], routeImageUrl};
}
