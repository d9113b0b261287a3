import type {MapLibreMap} from 'maplibre-gl';
import type {FC} from 'react';
import {createPortal} from 'react-dom';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {WebOwnPosition} from './WebOwnPosition';
import {WebPins} from './WebPins';

type WebMarkersProps = Pick<MapEngineProps, 'feed' | 'markers' | 'mapStyle' | 'ownPosition' | 'onMarkerPress'> & {map: MapLibreMap};

/** Beside the canvas, so that a drag or a wheel over a pin still moves the map. */
export const WebMarkers: FC<WebMarkersProps> = ({map, feed, markers, mapStyle, ownPosition, onMarkerPress}) => createPortal(
  <>
    {ownPosition && <WebOwnPosition feed={feed} position={ownPosition} />}
    <WebPins map={map} feed={feed} markers={markers} mapStyle={mapStyle} onMarkerPress={onMarkerPress} />
  </>,
  map.getCanvasContainer(),
);
