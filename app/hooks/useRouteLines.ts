import type {Viewport} from '@journal/core/geo/mercator';
import {isSameList} from '@journal/core/history/keepIdentity';
import type {RouteChoice} from '@journal/core/lines/route';
import type {RouteIndex} from '@journal/core/lines/RouteIndex';
import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {Feed} from '@/utils/Feed/Feed';
import {startLineFinder} from '@/utils/LineFinder/startLineFinder';
import type {FoundLines, LineFinder} from '@/utils/LineFinder/types/LineFinder';

/** The lines to mount, and the call that gives them a view. The last lines stay up until the new ones are ready. */
export function useRouteLines(index: RouteIndex, {types, ids}: RouteChoice = {}): [Feed<FoundLines>, (view: Viewport) => void] {
  const [lines] = useState(() => new Feed<FoundLines>({all: [], lit: []}));
  const finder = useRef<LineFinder>(undefined);
  const lastView = useRef<Viewport>(undefined);

  const showView = useCallback((view: Viewport | undefined) => {
    lastView.current = view;
    const onFound = (found: FoundLines): void => {
      if (!isSameList(found.all, lines.latest().all) || !isSameList(found.lit, lines.latest().lit)) lines.publish(found);
    };
    finder.current?.find({index, view, types, ids, onFound});
  }, [index, types, ids, lines]);

  useLayoutEffect(() => {
    finder.current = startLineFinder();
    return finder.current.stop;
  }, []);
  useLayoutEffect(() => showView(lastView.current), [showView]);

  return [lines, showView];
}
