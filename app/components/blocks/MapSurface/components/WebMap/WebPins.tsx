import type {MapLibreMap} from 'maplibre-gl';
import {type FC, memo, type MouseEvent, useLayoutEffect, useRef} from 'react';
import type {MapEngineProps, ShownMarker} from '../../types/MapEngineProps';
import {MARKER_SIZE} from '../../types/MapMarker';
import {isSameMarker} from '../../utils/isSameMarker';
import {layerOf} from '../../utils/markerLayers';
import {PRESS_SLOP} from '../../utils/pressLimits';
import {usePinPlacement} from './usePinPlacement';

const Pin: FC<{marker: ShownMarker}> = ({marker}) => (
  <button
    data-id={marker.id}
    className="map-marker map-pin"
    style={{width: MARKER_SIZE, height: MARKER_SIZE, zIndex: layerOf(marker)}}
    aria-label={marker.label}
    aria-hidden={marker.isLeaving}
    inert={marker.isLeaving}
  >
    {marker.face}
  </button>
);

const SteadyPin = memo(Pin, isSameMarker);

/** A zoom mounts dozens of pins at once, so they share the layer's hooks and handlers. */
const PinLayer: FC<Pick<MapEngineProps, 'feed' | 'markers' | 'onMarkerPress' | 'onMarkerGone'> & {map: MapLibreMap}> = (props) => {
  const {map, markers, onMarkerPress} = props;
  const layer = useRef<HTMLDivElement>(null);
  const focused = useRef<HTMLElement>(null);
  const grabbedAt = useRef({x: 0, y: 0});
  usePinPlacement(layer, props);

  // Someone on the keyboard keeps their place when the pin that they chose goes away.
  useLayoutEffect(() => {
    if (!focused.current || (focused.current.isConnected && !focused.current.inert)) return;
    focused.current = null;
    map.getCanvas().focus();
  }, [map, markers]);

  // A pin follows the pointer that drags the map by it, so the browser calls the release a click. A key's click has no `detail`.
  const press = ({target, detail, clientX, clientY}: MouseEvent): void => {
    const id = (target as HTMLElement).closest('button')?.dataset.id;
    if (id && (detail === 0 || Math.hypot(clientX - grabbedAt.current.x, clientY - grabbedAt.current.y) < PRESS_SLOP)) onMarkerPress(id);
  };

  return (
    <div
      ref={layer}
      onFocus={({target}) => (focused.current = target)}
      onBlur={() => (focused.current = null)}
      onPointerDown={({clientX, clientY}) => (grabbedAt.current = {x: clientX, y: clientY})}
      // A click leaves the focus where it is.
      onMouseDown={(event) => event.preventDefault()}
      onClick={press}
    >
      {markers.map((marker) => <SteadyPin key={marker.id} marker={marker} />)}
    </div>
  );
};

export const WebPins = memo(PinLayer);
