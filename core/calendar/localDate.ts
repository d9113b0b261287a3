import {lightFormat} from 'date-fns/lightFormat';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';

/** Both are written "2027-01-06"; a week is named by its Monday. */
export type LocalDate = {day: string; week: string};

/** The one rule for when an entry happened: its start, in the device's time zone. */
export function localDateOf(start: string | Date): LocalDate {
  const instant = new Date(start);
  return {day: lightFormat(instant, 'yyyy-MM-dd'), week: lightFormat(startOfISOWeek(instant), 'yyyy-MM-dd')};
}
