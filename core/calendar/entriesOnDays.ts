import {firstIndexWhere} from '../history/firstIndexWhere';
import {localDateOf} from './localDate';

type Dated = {startedAt: string};

const dayOf = ({startedAt}: Dated): string => localDateOf(startedAt).day;

/** The entries from the first day to the last, found by bisection so that a long history costs no more than a short one. */
export const entriesOnDays = <Entry extends Dated>(newestFirst: readonly Entry[], firstDay: string, lastDay: string = firstDay): Entry[] =>
  newestFirst.slice(
    firstIndexWhere(newestFirst, (entry) => dayOf(entry) <= lastDay),
    firstIndexWhere(newestFirst, (entry) => dayOf(entry) < firstDay),
  );
