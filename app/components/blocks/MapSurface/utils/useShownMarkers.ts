import {useCallback, useState} from 'react';
import type {ShownMarker} from '../types/MapEngineProps';
import type {MapMarker} from '../types/MapMarker';
import type {MapSurfaceProps} from '../types/MapSurfaceProps';

type Glides = Pick<MapSurfaceProps, 'glideFrom' | 'glideTo'>;

/** Markers that stay keep their order, because a phone's map removes and adds a marker whose place among its siblings changes. */
function merge(shown: readonly ShownMarker[], markers: readonly MapMarker[], {glideFrom, glideTo}: Glides): ShownMarker[] {
  const unplaced = new Map(markers.map((marker) => [marker.id, marker]));
  const staying = shown.flatMap((old): ShownMarker[] => {
    const current = unplaced.get(old.id);
    unplaced.delete(old.id);
    if (current) return [current];
    if (old.isLeaving) return [old];
    const position = glideTo?.(old.id);
    return position ? [{...old, position, isLeaving: true}] : [];
  });
  return staying.concat(Array.from(unplaced.values(), (marker) => {
    const from = glideFrom?.(marker.id);
    return from ? {...marker, glideFrom: from} : marker;
  }));
}

export function useShownMarkers(markers: readonly MapMarker[], glides: Glides): [readonly ShownMarker[], (id: string) => void] {
  const [state, setState] = useState<{markers: readonly MapMarker[]; shown: readonly ShownMarker[]}>({markers, shown: markers});
  if (state.markers !== markers) setState({markers, shown: merge(state.shown, markers, glides)});

  const forget = useCallback((id: string) => {
    setState((old) => ({...old, shown: old.shown.filter((marker) => !(marker.isLeaving && marker.id === id))}));
  }, []);
  return [state.shown, forget];
}
