import {format, isThisYear, isToday, isYesterday} from 'date-fns';

/** In the device's time zone: "Today", "Mon 4 Jan", "Sat 9 May 2020". */
export function formatDay(instant: string | Date): string {
  if (isToday(instant)) return 'Today';
  if (isYesterday(instant)) return 'Yesterday';
  return format(instant, isThisYear(instant) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

export const formatTime = (instant: string | Date): string => format(instant, 'HH:mm');
