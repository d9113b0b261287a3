import type {FannedStart} from '@journal/core/clustering/pinTypes';
import type {Chosen} from '@journal/core/mapView/choice';
import {useMemo, useRef} from 'react';
import type {MapLine} from '@/components/blocks/MapSurface/types/MapLine';
import type {ViewChange} from '@/components/blocks/MapSurface/types/MapSurfaceProps';
import {useRouteLines} from '@/hooks/useRouteLines';
import type {IndexedContent} from './useMapContent';

/** Lines cost far more than pins to change, so they catch up with a gesture in steps, and with a flight when it lands. */
const GESTURE_STEP_MS = 300;

type Lines = {lines: readonly MapLine[]; followView: (change: ViewChange) => void};

export function useLines({routeIndex, routeTypes: types}: IndexedContent, chosen: Chosen | null, fan: readonly FannedStart[]): Lines {
  const steppedAt = useRef<number>(undefined);
  const [{all, lit}, showView] = useRouteLines(routeIndex, {types, ids: chosen?.ids});

  const leaders = useMemo(() => fan
    .filter(({lat, lng, origin}) => lat !== origin.lat || lng !== origin.lng)
    .map(({id, lat, lng, origin}): MapLine => ({id: `leader:${id}`, kind: 'leader', points: [origin, {lat, lng}]})), [fan]);

  const hasChoice = chosen !== null;
  const lines = useMemo((): readonly MapLine[] => hasChoice
    ? [...all.map((line) => ({...line, emphasis: 'dimmed' as const})), ...lit.map((line) => ({...line, emphasis: 'lit' as const})), ...leaders]
    : all, [all, lit, leaders, hasChoice]);

  const followView = ({view, isResting, isByMember}: ViewChange): void => {
    steppedAt.current ??= Date.now();
    if (!isResting && !(isByMember && Date.now() - steppedAt.current >= GESTURE_STEP_MS)) return;
    steppedAt.current = isResting ? undefined : Date.now();
    showView(view);
  };

  return {lines, followView};
}
