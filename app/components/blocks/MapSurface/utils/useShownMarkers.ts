import {useCallback, useState} from 'react';
import type {ShownMarker} from '../types/MapEngineProps';
import type {MapMarker} from '../types/MapMarker';
import type {MapSurfaceProps} from '../types/MapSurfaceProps';

type GlideTo = MapSurfaceProps['glideTo'];

/** Markers that stay keep their order, because a phone's map removes and adds a marker whose place among its siblings changes. */
function merge(shown: readonly ShownMarker[], markers: readonly MapMarker[], glideTo: GlideTo): ShownMarker[] {
  const unplaced = new Map(markers.map((marker) => [marker.id, marker]));
  const staying = shown.flatMap((old): ShownMarker[] => {
    const current = unplaced.get(old.id);
    unplaced.delete(old.id);
    if (current) return [current];
    if (old.isLeaving) return [old];
    const position = glideTo?.(old.id);
    return position ? [{...old, position, isLeaving: true}] : [];
  });
  return [...staying, ...unplaced.values()];
}

export function useShownMarkers(markers: readonly MapMarker[], glideTo: GlideTo): [readonly ShownMarker[], (id: string) => void] {
  const [state, setState] = useState<{markers: readonly MapMarker[]; shown: readonly ShownMarker[]}>({markers, shown: markers});
  if (state.markers !== markers) setState({markers, shown: merge(state.shown, markers, glideTo)});

  const forget = useCallback((id: string) => {
    setState((old) => ({...old, shown: old.shown.filter((marker) => !(marker.isLeaving && marker.id === id))}));
  }, []);
  return [state.shown, forget];
}
