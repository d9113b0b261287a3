import {localDateOf} from './localDate';

type Dated = {startedAt: string};

function firstIndexWhere(entries: readonly Dated[], holds: (day: string) => boolean): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const entry = entries[middle];
    if (entry && holds(localDateOf(entry.startedAt).day)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The entries from the first day to the last, found by bisection so that a long history costs no more than a short one. */
export const entriesOnDays = <Entry extends Dated>(newestFirst: readonly Entry[], firstDay: string, lastDay: string = firstDay): Entry[] =>
  newestFirst.slice(firstIndexWhere(newestFirst, (day) => day <= lastDay), firstIndexWhere(newestFirst, (day) => day < firstDay));
