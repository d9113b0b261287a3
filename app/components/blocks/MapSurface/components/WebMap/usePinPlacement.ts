import {type RefObject, useLayoutEffect, useState} from 'react';
import {useReducedMotion} from '@/hooks/useReducedMotion';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {Glider} from '../../utils/Glider';
import {placeElement} from './placeElement';

type Placed = Pick<MapEngineProps, 'feed' | 'markers' | 'onMarkerGone'>;

/** Keeps the layer's children, one for each marker and in their order, in place while they glide and the camera moves. */
export function usePinPlacement(layer: RefObject<HTMLElement | null>, {feed, markers, onMarkerGone}: Placed): void {
  const isReduced = useReducedMotion();
  const [gliders] = useState(() => new Map<HTMLElement, Glider>());

  useLayoutEffect(() => {
    gliders.forEach((glider, pin) => {
      if (pin.parentElement) return;
      glider.stop();
      gliders.delete(pin);
    });
    const pins = layer.current!.children;
    markers.forEach((marker, index) => {
      const pin = pins[index] as HTMLElement;
      let glider = gliders.get(pin);
      if (!glider) {
        gliders.set(pin, glider = new Glider(marker, (position) => placeElement(pin, position, feed.view)));
        placeElement(pin, glider.shownAt, feed.view);
      }
      glider.follow(marker, isReduced, onMarkerGone);
    });
  }, [layer, feed, markers, onMarkerGone, gliders, isReduced]);

  useLayoutEffect(() => feed.subscribe(({view}) => gliders.forEach(({shownAt}, pin) => placeElement(pin, shownAt, view))), [feed, gliders]);
  useLayoutEffect(() => () => gliders.forEach((glider) => glider.stop()), [gliders]);
}
