import type {GpsType} from '../entries/entryKinds';
import type {RoutePoint} from '../entries/entrySchemas';
import {type Meter, openMeter} from './meter';

export type SessionType = GpsType | 'gym';

/** A recording apart from its points, tags and sets. Times are epoch milliseconds. */
export type Session = {
  id: string;
  type: SessionType;
  state: 'running' | 'paused' | 'finishing';
  startedAt: number;
  /** Counts the pauses so far. */
  segment: number;
  segmentStartedAt: number;
  /** The last sign of life while running; after that, the moment the clock stopped. */
  aliveAt: number;
  earlierSegmentsMs: number;
  /** The app paused it, because recording had died. */
  wasInterrupted: boolean;
  meter: Meter<RoutePoint>;
  pointCount: number;
  note: string;
  isPublic: boolean;
};

export const SHORT_SEC = 60;
export const SHORT_M = 50;
const GPS_SILENCE_MS = 60_000;
// A gym session needs no running app, and phones close apps between sets.
const GYM_SILENCE_MS = 3_600_000;

export const startSession = (id: string, type: SessionType, now: number): Session => ({
  id,
  type,
  state: 'running',
  startedAt: now,
  segment: 0,
  segmentStartedAt: now,
  aliveAt: now,
  earlierSegmentsMs: 0,
  wasInterrupted: false,
  meter: openMeter(),
  pointCount: 0,
  note: '',
  isPublic: false,
});

/** A clock that is set back takes no time away. */
export const markAlive = (session: Session, now: number): Session =>
  session.state === 'running' ? {...session, aliveAt: Math.max(session.aliveAt, now)} : session;

const elapsedMs = (session: Session): number => session.earlierSegmentsMs + session.aliveAt - session.segmentStartedAt;

export const elapsedSec = (session: Session, now: number): number => Math.floor(elapsedMs(markAlive(session, now)) / 1000);

export const pauseSession = (session: Session, now: number): Session => ({...markAlive(session, now), state: 'paused'});

export const finishSession = (session: Session, now: number): Session => ({...markAlive(session, now), state: 'finishing'});

export const resumeSession = (session: Session, now: number): Session => session.state === 'running' ? session : {
  ...session,
  state: 'running',
  segment: session.segment + 1,
  segmentStartedAt: now,
  aliveAt: now,
  earlierSegmentsMs: elapsedMs(session),
  wasInterrupted: false,
  meter: openMeter(session.meter.distanceM),
};

/** For a session found after a relaunch: if it has been silent too long, it ended at its last sign of life. */
export function pauseIfDead(session: Session, now: number): Session {
  const isDead = session.state === 'running' && now - session.aliveAt > (session.type === 'gym' ? GYM_SILENCE_MS : GPS_SILENCE_MS);
  return isDead ? {...session, state: 'paused', wasInterrupted: true} : session;
}

/** Whether finishing should ask about discarding. */
export const isTooShort = (session: Session & {sets: readonly unknown[]}, now: number): boolean =>
  elapsedSec(session, now) < SHORT_SEC || (session.type === 'gym' ? session.sets.length === 0 : session.meter.distanceM < SHORT_M);
