import {startOfToday} from 'date-fns/startOfToday';
import {startOfTomorrow} from 'date-fns/startOfTomorrow';
import {useEffect, useState} from 'react';

/** The start of the current day; it moves on at midnight in an app that is left open. */
export function useToday(): Date {
  const [today, setToday] = useState(startOfToday);
  useEffect(() => {
    const timer = setTimeout(() => setToday(startOfToday()), startOfTomorrow().getTime() - Date.now());
    return () => clearTimeout(timer);
  }, [today]);
  return today;
}
