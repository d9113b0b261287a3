import {subWeeks} from 'date-fns/subWeeks';
import {entriesOnDays} from '../calendar/entriesOnDays';
import {localDateOf} from '../calendar/localDate';
import type {EntrySummary, SummaryOf} from '../entries/entrySchemas';
import {MUSCLE_GROUPS, exerciseKey, type GymSet} from './gymSchemas';

export const PROGRESS_WEEKS = 12;

type GymEntry = SummaryOf<'gym'>;

export type WeekCount = {week: string; sessions: number};
export type MuscleEffort = {muscleGroup: GymSet['muscleGroup']; sets: number};
export type ExerciseTrend = {name: string; sessions: {startedAt: string; heaviestKg: number}[]};

/** Weeks and sessions run oldest first; effort runs most first; trends start with the exercise done last. */
export type GymProgress = {weeks: WeekCount[]; effort: MuscleEffort[]; trends: ExerciseTrend[]};

function effortOf(sessions: GymEntry[]): MuscleEffort[] {
  const sets = sessions.flatMap((session) => session.sets);
  return MUSCLE_GROUPS
    .map((muscleGroup) => ({muscleGroup, sets: sets.filter((set) => set.muscleGroup === muscleGroup).length}))
    .filter((effort) => effort.sets > 0)
    .sort((a, b) => b.sets - a.sets);
}

function trendsOf(newestFirst: GymEntry[]): ExerciseTrend[] {
  type Growing = ExerciseTrend & {lastEntry?: GymEntry};
  const byKey = new Map<string, Growing>();
  // Years of sets share a few spellings, so each spelling is folded only once.
  const bySpelling = new Map<string, Growing>();
  const trendFor = (name: string): Growing => {
    const key = exerciseKey(name);
    const trend = byKey.get(key) ?? {name, sessions: []};
    byKey.set(key, trend);
    bySpelling.set(name, trend);
    return trend;
  };

  for (const entry of newestFirst) {
    for (const {exercise, weightKg} of entry.sets) {
      const trend = bySpelling.get(exercise) ?? trendFor(exercise);
      const session = trend.lastEntry === entry && trend.sessions[trend.sessions.length - 1];
      if (session) session.heaviestKg = Math.max(session.heaviestKg, weightKg);
      else trend.sessions.push({startedAt: entry.startedAt, heaviestKg: weightKg});
      trend.lastEntry = entry;
    }
  }
  return [...byKey.values()].map(({name, sessions}) => ({name, sessions: sessions.reverse()}));
}

/** Sessions and effort cover the last 12 weeks; trends cover the whole history. */
export function gymProgress(newestFirst: readonly EntrySummary[], now: Date): GymProgress {
  const sessions = newestFirst.filter((entry) => entry.type === 'gym');
  const weekOf = (weeksAgo: number): string => localDateOf(subWeeks(now, weeksAgo)).week;
  const recent = entriesOnDays(sessions, weekOf(PROGRESS_WEEKS - 1), localDateOf(now).day);
  const recentWeeks = recent.map(({startedAt}) => localDateOf(startedAt).week);
  const weeks = Array.from({length: PROGRESS_WEEKS}, (_, index) => weekOf(PROGRESS_WEEKS - 1 - index))
    .map((week) => ({week, sessions: recentWeeks.filter((each) => each === week).length}));
  return {weeks, effort: effortOf(recent), trends: trendsOf(sessions)};
}
