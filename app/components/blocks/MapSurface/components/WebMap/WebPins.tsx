import type {MapLibreMap} from 'maplibre-gl';
import {type FC, type MouseEvent, useLayoutEffect, useRef, useState} from 'react';
import {useReducedMotion} from '@/hooks/useReducedMotion';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {PRESS_SLOP} from '../../utils/pressLimits';
import {WebPin} from './WebPin';

type WebPinsProps = Pick<MapEngineProps, 'feed' | 'markers' | 'mapStyle' | 'onMarkerPress'> & {map: MapLibreMap};

/** Keeps a pin for each marker, in their order, and handles the presses of all of them. */
export const WebPins: FC<WebPinsProps> = ({map, feed, markers, mapStyle, onMarkerPress}) => {
  const layer = useRef<HTMLDivElement>(null);
  const grabbedAt = useRef({x: 0, y: 0});
  const isReduced = useReducedMotion();
  const [pins] = useState(() => new Map<string, WebPin>());

  useLayoutEffect(() => {
    const show = (): void => {
      const focused = layer.current!.querySelector<HTMLElement>(':focus');
      const gone = new Map(pins);
      for (const marker of markers.latest()) {
        const pin = pins.get(marker.id) ?? new WebPin(marker, feed);
        pin.show(marker, mapStyle, isReduced);
        pin.followCamera();
        if (!gone.delete(marker.id)) layer.current!.append(pin.button);
        pins.set(marker.id, pin);
      }
      gone.forEach((pin, id) => {
        pin.remove();
        pins.delete(id);
      });
      // Someone on the keyboard keeps their place when the pin that they chose goes away.
      if (focused && (focused.inert || !focused.isConnected)) map.getCanvas().focus();
    };
    show();
    return markers.subscribe(show);
  }, [map, feed, markers, mapStyle, isReduced, pins]);

  useLayoutEffect(() => feed.subscribe(() => pins.forEach((pin) => pin.followCamera())), [feed, pins]);
  useLayoutEffect(() => () => {
    pins.forEach((pin) => pin.remove());
    pins.clear();
  }, [pins]);

  // A pin follows the pointer that drags the map by it, so the browser calls the release a click. A key's click has no `detail`.
  const press = ({target, detail, clientX, clientY}: MouseEvent): void => {
    const id = (target as HTMLElement).closest('button')?.value;
    if (id && (detail === 0 || Math.hypot(clientX - grabbedAt.current.x, clientY - grabbedAt.current.y) < PRESS_SLOP)) onMarkerPress(id);
  };

  return (
    <div
      ref={layer}
      onPointerDown={({clientX, clientY}) => (grabbedAt.current = {x: clientX, y: clientY})}
      // A click leaves the focus where it is.
      onMouseDown={(event) => event.preventDefault()}
      onClick={press}
    />
  );
};
