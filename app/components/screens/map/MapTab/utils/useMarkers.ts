import type {FannedStart, Pin, Start} from '@journal/core/clustering/pinTypes';
import type {Viewport} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';
import type {Chosen} from '@journal/core/mapView/choice';
import {type DrawnPins, drawnPins, looksTheSame} from '@journal/core/mapView/drawnPins';
import type {MapContent} from '@journal/core/mapView/mapContent';
import {parentToGlideWith} from '@journal/core/mapView/pinGlides';
import {useMemo, useState} from 'react';
import type {MapMarker} from '@/components/blocks/MapSurface/types/MapMarker';
import type {ViewChange} from '@/components/blocks/MapSurface/types/MapSurfaceProps';
import {useUnits} from '@/hooks/useUnits';
import {pinMarkersFor} from './pinMarkersFor';

type Markers = Pick<DrawnPins, 'fan'> & {
  markers: readonly MapMarker[];
  /** A fanned start is a pin of one. A marker that is gliding away has none. */
  pinOf: (markerId: string) => Pin | undefined;
  glideFrom: (markerId: string) => Position | undefined;
  glideTo: (markerId: string) => Position | undefined;
  showView: (change: ViewChange) => void;
};

// A fanned start is a marker of its own, so that no marker ever moves.
const FANNED = 'fanned:';
const NOTHING: DrawnPins = {pins: [], fan: []};

const pinOfOne = ({id, lat, lng, type}: Start): Pin => ({id, lat, lng, count: 1, typeCounts: {[type]: 1}});

/** Pins follow every frame of the camera, so they merge before they can touch; only a frame that changes them renders. */
export function useMarkers({outings, starts, pinIndex}: MapContent, chosen: Chosen | null): Markers {
  const units = useUnits();
  const markerOf = useMemo(() => pinMarkersFor(outings, chosen, units), [outings, chosen, units]);
  const [frame, setFrame] = useState<{view: Viewport; zoomBefore: number}>();
  const drawn = useMemo(() => frame ? drawnPins(pinIndex, frame.view, chosen) : NOTHING, [pinIndex, frame, chosen]);

  return useMemo(() => {
    const glideWith = (markerId: string, zoom: number | undefined): Position | undefined => {
      const start = starts.get(markerId.replace(FANNED, ''));
      if (markerId.startsWith(FANNED)) return start;
      return start && frame && zoom !== undefined ? parentToGlideWith(pinIndex, start, zoom, frame.view) : undefined;
    };
    const fannedMarker = ({id, lat, lng}: FannedStart): MapMarker =>
      ({...markerOf(pinOfOne(starts.get(id)!)), id: FANNED + id, position: {lat, lng}, layer: 1});

    return {
      fan: drawn.fan,
      markers: drawn.pins.map(markerOf).concat(drawn.fan.map(fannedMarker)),
      pinOf: (markerId) => {
        const fanned = drawn.fan.find(({id}) => FANNED + id === markerId);
        return fanned ? pinOfOne(fanned) : drawn.pins.find(({id}) => id === markerId);
      },
      glideFrom: (markerId) => drawn.fan.find(({id}) => FANNED + id === markerId)?.origin
        ?? glideWith(markerId, frame && frame.zoomBefore < frame.view.zoom ? frame.zoomBefore : undefined),
      glideTo: (markerId) => glideWith(markerId, frame?.view.zoom),
      showView: ({view, isResting}) => {
        if (isResting || !looksTheSame(drawn, drawnPins(pinIndex, view, chosen))) setFrame({view, zoomBefore: frame?.view.zoom ?? view.zoom});
      },
    };
  }, [chosen, drawn, frame, markerOf, pinIndex, starts]);
}
