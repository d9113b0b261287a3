import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {getISODay} from 'date-fns/getISODay';
import {startOfMonth} from 'date-fns/startOfMonth';
import type {Achievement} from '../achievements/achievementsOf';
import {ENTRY_TYPES, type EntryType} from '../entries/entryKinds';
import {entriesOnDays} from './entriesOnDays';
import {localDateOf} from './localDate';

export type CalendarDay = {day: string; date: Date; types: EntryType[]; achievements: Achievement[]};

/** A month as weeks of seven cells, Monday first. Cells outside the month are null. */
export function monthGrid(
  month: Date,
  newestFirst: readonly {type: EntryType; startedAt: string}[],
  achievements: readonly Achievement[],
): (CalendarDay | null)[][] {
  const [start, end] = [startOfMonth(month), endOfMonth(month)];
  const logged = new Set(entriesOnDays(newestFirst, localDateOf(start).day, localDateOf(end).day)
    .map(({type, startedAt}) => localDateOf(startedAt).day + type));
  const earnedOn = achievements.map(({startedAt}) => localDateOf(startedAt).day);

  const days = eachDayOfInterval({start, end}).map((date) => {
    const {day} = localDateOf(date);
    const types = ENTRY_TYPES.filter((type) => logged.has(day + type));
    return {day, date, types, achievements: achievements.filter((_, index) => earnedOn[index] === day)};
  });
  const leading = getISODay(start) - 1;
  return Array.from({length: Math.ceil((leading + days.length) / 7)}, (_, week) =>
    Array.from({length: 7}, (_, weekday) => days[week * 7 + weekday - leading] ?? null));
}
