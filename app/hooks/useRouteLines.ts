import type {Viewport} from '@journal/core/geo/mercator';
import type {RouteChoice, RouteLine} from '@journal/core/lines/route';
import type {RouteIndex} from '@journal/core/lines/RouteIndex';
import {useEffect, useRef, useState} from 'react';

const NONE: RouteLine[] = [];
/** The first slice follows a render; any slice may run over by the joining of one tile. */
const SLICE_MS = {first: 1, later: 3};
/** A new map's lines matter more than a smooth frame, and each frame in between delays them. */
const OPENING_SLICE_MS = {first: 200, later: 200};

const areSame = (a: RouteLine[], b: RouteLine[]): boolean => a.length === b.length && a.every((line, index) => line === b[index]);

/** The lines to mount for a view. A first visit to busy ground is worked out over several frames, and the last lines stay up meanwhile. */
export function useRouteLines(index: RouteIndex, view: Viewport | null, {types, ids}: RouteChoice = {}): RouteLine[] {
  const [lines, setLines] = useState(NONE);
  const shown = useRef(NONE);
  const hasOpened = useRef(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const {first, later} = hasOpened.current || ids ? SLICE_MS : OPENING_SLICE_MS;
    const work = (sliceMs: number): void => {
      const stopAt = Date.now() + sliceMs;
      const found = view ? index.linesIn(view, {types, ids}, () => Date.now() >= stopAt) : NONE;
      if (found && view) hasOpened.current = true;
      if (!found) timer = setTimeout(() => work(later), 0);
      else if (!areSame(found, shown.current)) setLines(shown.current = found);
    };
    work(first);
    return () => clearTimeout(timer);
  }, [index, view, types, ids]);

  return view ? lines : NONE;
}
