import {isThisYear} from 'date-fns/isThisYear';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';

/** In the device's time zone: "Today", "Mon 4 Jan", "Sat 9 May 2020". */
export function formatDay(instant: string | Date): string {
  const date = new Date(instant);
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  const [weekday, month, , year] = date.toDateString().split(' ');
  return `${weekday} ${date.getDate()} ${month}${isThisYear(date) ? '' : ` ${year}`}`;
}

export const formatTime = (instant: string | Date): string => new Date(instant).toTimeString().slice(0, 'HH:mm'.length);
