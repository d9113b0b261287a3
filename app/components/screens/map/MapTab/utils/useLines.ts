import type {FannedStart} from '@journal/core/clustering/pinTypes';
import type {Chosen} from '@journal/core/mapView/choice';
import {fanAt} from '@journal/core/mapView/drawnPins';
import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import type {MapLine} from '@/components/blocks/MapSurface/types/MapLine';
import type {ViewChange} from '@/components/blocks/MapSurface/types/MapSurfaceProps';
import {useRouteLines} from '@/hooks/useRouteLines';
import {Feed} from '@/utils/Feed/Feed';
import type {FoundLines} from '@/utils/LineFinder/types/LineFinder';
import type {IndexedContent} from './useMapContent';

/** Lines cost far more than pins to change, so they catch up with a gesture in steps, and with a flight when it lands. */
const GESTURE_STEP_MS = 300;

type Lines = {lines: Feed<readonly MapLine[]>; followView: (change: ViewChange) => void};

const linesOfChoice = ({all, lit}: FoundLines, fan: readonly FannedStart[]): MapLine[] => [
  ...all.map((line): MapLine => ({...line, emphasis: 'dimmed'})),
  ...lit.map((line): MapLine => ({...line, emphasis: 'lit'})),
  ...fan
    .filter(({lat, lng, origin}) => lat !== origin.lat || lng !== origin.lng)
    .map(({id, lat, lng, origin}): MapLine => ({id: `leader:${id}`, kind: 'leader', points: [origin, {lat, lng}]})),
];

export function useLines({routeIndex, routeTypes: types}: IndexedContent, chosen: Chosen | null): Lines {
  const steppedAt = useRef<number>(undefined);
  const zoom = useRef(NaN);
  const [found, showView] = useRouteLines(routeIndex, {types, ids: chosen?.ids});
  const [lines] = useState(() => new Feed<readonly MapLine[]>([]));

  const draw = useCallback(() => {
    lines.publish(chosen ? linesOfChoice(found.latest(), fanAt(chosen, zoom.current)) : found.latest().all);
  }, [lines, found, chosen]);
  useLayoutEffect(() => {
    draw();
    return found.subscribe(draw);
  }, [found, draw]);

  const followView = ({view, isResting, isByMember}: ViewChange): void => {
    const fanBefore = fanAt(chosen, zoom.current);
    zoom.current = view.zoom;
    if (fanAt(chosen, view.zoom) !== fanBefore) draw();
    steppedAt.current ??= Date.now();
    if (!isResting && !(isByMember && Date.now() - steppedAt.current >= GESTURE_STEP_MS)) return;
    steppedAt.current = isResting ? undefined : Date.now();
    showView(view);
  };

  return {lines, followView};
}
