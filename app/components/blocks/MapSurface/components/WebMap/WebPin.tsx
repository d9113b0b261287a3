import type {MapLibreMap} from 'maplibre-gl';
import {type FC, memo, type MouseEvent, useLayoutEffect, useRef} from 'react';
import {createPortal} from 'react-dom';
import type {MarkerProps} from '../../types/MapEngineProps';
import {MARKER_SIZE} from '../../types/MapMarker';
import {isSameMarker} from '../../utils/isSameMarker';
import {layerOf} from '../../utils/markerLayers';
import {PRESS_SLOP} from '../../utils/pressLimits';
import {useGlide} from '../../utils/useGlide';
import {useWebMarker} from './useWebMarker';

const SIZE = {width: MARKER_SIZE, height: MARKER_SIZE};

const GlidingPin: FC<MarkerProps & {map: MapLibreMap}> = ({map, ...props}) => {
  const {id, position, face, label, isLeaving} = props.marker;
  const marker = useWebMarker(map, position, layerOf(props.marker));
  const grabbedAt = useRef({x: 0, y: 0});
  useGlide(props, (place) => marker.setLngLat(place));

  useLayoutEffect(() => {
    if (isLeaving && marker.getElement().contains(document.activeElement)) map.getCanvas().focus();
  }, [isLeaving, map, marker]);

  // A pin follows the pointer that drags the map by it, so the browser calls the release a click. A key's click has no `detail`.
  const press = ({detail, clientX, clientY}: MouseEvent): void => {
    if (detail === 0 || Math.hypot(clientX - grabbedAt.current.x, clientY - grabbedAt.current.y) < PRESS_SLOP) props.onPress(id);
  };

  return createPortal(
    <button
      type="button"
      className="map-pin"
      style={SIZE}
      aria-label={label}
      aria-hidden={isLeaving}
      inert={isLeaving}
      onPointerDown={({clientX, clientY}) => (grabbedAt.current = {x: clientX, y: clientY})}
      onClick={press}
    >
      {face}
    </button>,
    marker.getElement(),
  );
};

export const WebPin = memo(GlidingPin, isSameMarker);
