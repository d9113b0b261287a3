import type {Pin, Start} from '@journal/core/clustering/pinTypes';
import type {Viewport} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';
import type {Chosen} from '@journal/core/mapView/choice';
import {drawnPins} from '@journal/core/mapView/drawnPins';
import type {MapContent} from '@journal/core/mapView/mapContent';
import {parentToGlideWith} from '@journal/core/mapView/pinGlides';
import {useMemo} from 'react';
import type {MapMarker} from '@/components/blocks/MapSurface/types/MapMarker';
import type {MapSurfaceProps} from '@/components/blocks/MapSurface/types/MapSurfaceProps';
import {useUnits} from '@/hooks/useUnits';
import {pinMarkersFor} from './pinMarkersFor';

type Markers = Pick<MapSurfaceProps, 'glideFrom' | 'glideTo'> & {
  markersIn: (view: Viewport) => readonly MapMarker[];
  /** A fanned start is a pin of one. A marker that is gliding away has none. */
  pinOf: (markerId: string, view: Viewport) => Pin | undefined;
};

// A fanned start is a marker of its own, so that no marker ever moves.
const FANNED = 'fanned:';

const pinOfOne = ({id, lat, lng, type}: Start): Pin => ({id, lat, lng, count: 1, typeCounts: {[type]: 1}});

/** Pins follow every frame of the camera, so they merge before they can touch. */
export function useMarkers({outings, starts, pinIndex}: MapContent, chosen: Chosen | null): Markers {
  const units = useUnits();

  return useMemo((): Markers => {
    const markersOf = pinMarkersFor(outings, chosen, units);
    const fan = chosen?.fan ?? [];
    const fanMarkers = markersOf(fan.map(({id}) => pinOfOne(starts.get(id)!)))
      .map((marker, index) => ({...marker, id: FANNED + marker.id, position: {lat: fan[index]!.lat, lng: fan[index]!.lng}, layer: 1}));
    const glideWith = (markerId: string, zoom: number, view: Viewport): Position | undefined => {
      const start = starts.get(markerId.replace(FANNED, ''));
      return !start || markerId.startsWith(FANNED) ? start : parentToGlideWith(pinIndex, start, zoom, view);
    };

    return {
      markersIn(view) {
        const drawn = drawnPins(pinIndex, view, chosen);
        return markersOf(drawn.pins).concat(drawn.fan.length > 0 ? fanMarkers : []);
      },
      pinOf(markerId, view) {
        const drawn = drawnPins(pinIndex, view, chosen);
        const fanned = drawn.fan.find(({id}) => FANNED + id === markerId);
        return fanned ? pinOfOne(fanned) : drawn.pins.find(({id}) => id === markerId);
      },
      glideFrom: (markerId, view, zoomBefore) => fan.find(({id}) => FANNED + id === markerId)?.origin
        ?? (zoomBefore < view.zoom ? glideWith(markerId, zoomBefore, view) : undefined),
      glideTo: (markerId, view) => glideWith(markerId, view.zoom, view),
    };
  }, [chosen, outings, pinIndex, starts, units]);
}
