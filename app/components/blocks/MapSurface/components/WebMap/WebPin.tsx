import type {MapLibreMap} from 'maplibre-gl';
import {type FC, memo, type MouseEvent, useLayoutEffect, useRef} from 'react';
import type {MarkerProps} from '../../types/MapEngineProps';
import {MARKER_SIZE} from '../../types/MapMarker';
import {isSameMarker} from '../../utils/isSameMarker';
import {layerOf} from '../../utils/markerLayers';
import {PRESS_SLOP} from '../../utils/pressLimits';
import {useGlide} from '../../utils/useGlide';
import type {ViewFeed} from '../../utils/ViewFeed';
import {usePlacement} from './usePlacement';

const GlidingPin: FC<MarkerProps & {map: MapLibreMap; feed: ViewFeed}> = (props) => {
  const {map, feed, marker, onPress} = props;
  const {id, position, face, label, isLeaving} = marker;
  const button = useRef<HTMLButtonElement>(null);
  const grabbedAt = useRef({x: 0, y: 0});
  useGlide(props, usePlacement(feed, button, position));

  // Someone on the keyboard keeps their place when the pin that they chose goes away.
  useLayoutEffect(() => {
    const element = button.current;
    return () => {
      if (element === document.activeElement) map.getCanvas().focus();
    };
  }, [isLeaving, map]);

  // A pin follows the pointer that drags the map by it, so the browser calls the release a click. A key's click has no `detail`.
  const press = ({detail, clientX, clientY}: MouseEvent): void => {
    if (detail === 0 || Math.hypot(clientX - grabbedAt.current.x, clientY - grabbedAt.current.y) < PRESS_SLOP) onPress(id);
  };

  return (
    <button
      ref={button}
      type="button"
      className="map-marker map-pin"
      style={{width: MARKER_SIZE, height: MARKER_SIZE, zIndex: layerOf(marker)}}
      aria-label={label}
      aria-hidden={isLeaving}
      inert={isLeaving}
      onPointerDown={({clientX, clientY}) => (grabbedAt.current = {x: clientX, y: clientY})}
      // A click leaves the focus where it is.
      onMouseDown={(event) => event.preventDefault()}
      onClick={press}
    >
      {face}
    </button>
  );
};

export const WebPin = memo(GlidingPin, isSameMarker);
