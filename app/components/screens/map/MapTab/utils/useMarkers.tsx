import {spokenPinLabel} from '@journal/core/clustering/pinText';
import type {Pin, Start} from '@journal/core/clustering/pinTypes';
import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {formatDistance} from '@journal/core/format/formatDistance';
import {formatDay} from '@journal/core/format/formatInstant';
import type {Viewport} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';
import type {Chosen} from '@journal/core/mapView/choice';
import {type DrawnPins, drawnPins, looksTheSame} from '@journal/core/mapView/drawnPins';
import type {MapContent} from '@journal/core/mapView/mapContent';
import {parentToGlideWith} from '@journal/core/mapView/pinGlides';
import {useMemo, useState} from 'react';
import {ClusterPin} from '@/components/blocks/ClusterPin/ClusterPin';
import {KindPin} from '@/components/blocks/KindPin/KindPin';
import type {MapMarker} from '@/components/blocks/MapSurface/types/MapMarker';
import type {ViewChange} from '@/components/blocks/MapSurface/types/MapSurfaceProps';
import {useUnits} from '@/hooks/useUnits';

type Markers = DrawnPins & {
  markers: readonly MapMarker[];
  /** A fanned start is a pin of one. A marker that is gliding away has none. */
  pinOf: (markerId: string) => Pin | undefined;
  glideTo: (markerId: string) => Position | undefined;
  showView: (change: ViewChange) => void;
};

// A fanned start is a marker of its own, so that no marker ever moves.
const FANNED = 'fanned:';
const NOTHING: DrawnPins = {pins: [], fan: []};

/** Pins follow every frame of the camera, so they merge before they can touch; only a frame that changes them renders. */
export function useMarkers({outings, starts, pinIndex}: MapContent, chosen: Chosen | null): Markers {
  const units = useUnits();
  const [frame, setFrame] = useState<{view: Viewport; zoomBefore: number}>();
  const drawn = useMemo(() => frame ? drawnPins(pinIndex, frame.view, chosen) : NOTHING, [pinIndex, frame, chosen]);

  return useMemo(() => {
    const single = ({id, lat, lng}: Omit<Start, 'type'>): MapMarker => {
      const {type, startedAt, distanceM} = outings.get(id)!;
      const label = `${ENTRY_KINDS[type].label}, ${formatDay(startedAt)}, ${formatDistance(distanceM, units)}`;
      return {id, position: {lat, lng}, label, faceKey: type, face: <KindPin type={type} />};
    };
    const cluster = (pin: Pin): MapMarker => {
      const isChosen = chosen?.ids.has(pin.id) ?? false;
      const label = spokenPinLabel(pin);
      const face = <ClusterPin count={pin.count} typeCounts={pin.typeCounts} isChosen={isChosen} />;
      return {id: pin.id, position: {lat: pin.lat, lng: pin.lng}, label, faceKey: `${label} ${isChosen}`, face};
    };
    const splitFrom = (pin: Pin): Position | undefined =>
      frame && frame.zoomBefore < frame.view.zoom ? parentToGlideWith(pinIndex, pin, frame.zoomBefore, frame.view) : undefined;

    return {
      ...drawn,
      markers: [
        ...drawn.pins.map((pin) => ({...pin.count === 1 ? single(pin) : cluster(pin), glideFrom: splitFrom(pin)})),
        ...drawn.fan.map((start) => ({...single(start), id: FANNED + start.id, glideFrom: start.origin, layer: 1})),
      ],
      pinOf: (markerId) => {
        const fanned = drawn.fan.find(({id}) => FANNED + id === markerId);
        return fanned ? {...fanned, count: 1, typeCounts: {[fanned.type]: 1}} : drawn.pins.find(({id}) => id === markerId);
      },
      glideTo(markerId) {
        const start = starts.get(markerId.replace(FANNED, ''));
        if (!start || !frame) return undefined;
        return markerId.startsWith(FANNED) ? start : parentToGlideWith(pinIndex, start, frame.view.zoom, frame.view);
      },
      showView: ({view, isResting}) => {
        if (isResting || !looksTheSame(drawn, drawnPins(pinIndex, view, chosen))) setFrame({view, zoomBefore: frame?.view.zoom ?? view.zoom});
      },
    };
  }, [chosen, drawn, frame, outings, pinIndex, starts, units]);
}
