import type {MapLibreMap} from 'maplibre-gl';
import {type FC, useMemo} from 'react';
import {createPortal} from 'react-dom';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {WebOwnPosition} from './WebOwnPosition';
import {WebPin} from './WebPin';

type WebMarkersProps = Pick<MapEngineProps, 'feed' | 'markers' | 'ownPosition' | 'onMarkerPress' | 'onMarkerGone'> & {map: MapLibreMap};

/**
 * Beside the canvas, so that a drag or a wheel over a pin still moves the map.
 * Not MapLibre's own markers: each would need a portal, and React adds over a hundred listeners to every portal's element.
 */
export const WebMarkers: FC<WebMarkersProps> = ({map, feed, markers, ownPosition, onMarkerPress, onMarkerGone}) => {
  const pins = useMemo(
    () => markers.map((marker) => <WebPin key={marker.id} map={map} feed={feed} marker={marker} onPress={onMarkerPress} onGone={onMarkerGone} />),
    [map, feed, markers, onMarkerPress, onMarkerGone],
  );
  return createPortal(<>{ownPosition && <WebOwnPosition feed={feed} position={ownPosition} />}{pins}</>, map.getCanvasContainer());
};
