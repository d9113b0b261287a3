import {format} from 'date-fns/format';
import {startOfMonth} from 'date-fns/startOfMonth';

export type Month<Entry> = {title: string; entries: Entry[]};

/** Takes entries newest first. Months are the device's own; only the first entry of each needs a calendar look-up. */
export function groupByMonth<Entry extends {startedAt: string}>(entries: readonly Entry[]): Month<Entry>[] {
  const months: Month<Entry>[] = [];
  let monthStart = Infinity;
  for (const entry of entries) {
    const time = Date.parse(entry.startedAt);
    if (time < monthStart) {
      monthStart = startOfMonth(time).getTime();
      months.push({title: format(time, 'MMMM yyyy'), entries: []});
    }
    months[months.length - 1]!.entries.push(entry);
  }
  return months;
}
