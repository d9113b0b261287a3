import type {Viewport} from '@journal/core/geo/mercator';
import type {RouteChoice, RouteLine} from '@journal/core/lines/route';
import type {RouteIndex} from '@journal/core/lines/RouteIndex';
import {useEffect, useRef, useState} from 'react';

const NONE: RouteLine[] = [];
/** The first slice shares its frame with the pins; any slice may run over by the joining of one tile. */
const FIRST_SLICE_MS = 1;
const LATER_SLICE_MS = 3;
/** Until the first lines are up, getting them matters more than a smooth frame. */
const OPENING_SLICE_MS = 30;

const areSame = (a: RouteLine[], b: RouteLine[]): boolean => a.length === b.length && a.every((line, index) => line === b[index]);

/** The lines to mount for a view. A first visit to busy ground is worked out over several frames, and the last lines stay up meanwhile. */
export function useRouteLines(index: RouteIndex, view: Viewport | null, {types, ids}: RouteChoice = {}): RouteLine[] {
  const [lines, setLines] = useState(NONE);
  const shown = useRef(NONE);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const work = (sliceMs: number): void => {
      const stopAt = Date.now() + (shown.current === NONE && !ids ? OPENING_SLICE_MS : sliceMs);
      const found = view ? index.linesIn(view, {types, ids}, () => Date.now() >= stopAt) : NONE;
      if (!found) timer = setTimeout(() => work(LATER_SLICE_MS), 0);
      else if (!areSame(found, shown.current)) setLines(shown.current = found);
    };
    work(FIRST_SLICE_MS);
    return () => clearTimeout(timer);
  }, [index, view, types, ids]);

  return view ? lines : NONE;
}
