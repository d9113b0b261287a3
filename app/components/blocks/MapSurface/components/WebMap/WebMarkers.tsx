import type {MapLibreMap} from 'maplibre-gl';
import type {FC} from 'react';
import {createPortal} from 'react-dom';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {WebOwnPosition} from './WebOwnPosition';
import {WebPins} from './WebPins';

type WebMarkersProps = Pick<MapEngineProps, 'feed' | 'markers' | 'ownPosition' | 'onMarkerPress' | 'onMarkerGone'> & {map: MapLibreMap};

/**
 * Beside the canvas, so that a drag or a wheel over a pin still moves the map.
 * Not MapLibre's own markers: each would need a portal, and React adds over a hundred listeners to every portal's element.
 */
export const WebMarkers: FC<WebMarkersProps> = ({map, feed, markers, ownPosition, onMarkerPress, onMarkerGone}) => createPortal(
  <>
    {ownPosition && <WebOwnPosition feed={feed} position={ownPosition} />}
    <WebPins map={map} feed={feed} markers={markers} onMarkerPress={onMarkerPress} onMarkerGone={onMarkerGone} />
  </>,
  map.getCanvasContainer(),
);
