import {lngToX, wrapDx, xToLng} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';
import {useEffectEvent, useLayoutEffect, useRef} from 'react';
import {useReducedMotion} from '@/hooks/useReducedMotion';
import type {MarkerProps} from '../types/MapEngineProps';

export const GLIDE_MS = 250;

function between(from: Position, to: Position, share: number): Position {
  const x = lngToX(from.lng);
  return {lat: from.lat + (to.lat - from.lat) * share, lng: xToLng(x + wrapDx(lngToX(to.lng) - x) * share)};
}

/**
 * Calls `place` on each frame of a marker's way to its position, without rendering.
 * The phones' own animation won't do: Apple's jumps when shorter than a second, and Google's needs the map to be on screen.
 */
export function useGlide({marker, onGone}: MarkerProps, place: (position: Position) => void): void {
  const {position: {lat, lng}, isLeaving} = marker;
  const isReduced = useReducedMotion();
  const shownAt = useRef(marker.glideFrom ?? marker.position);

  const show = useEffectEvent((position: Position) => {
    shownAt.current = position;
    place(position);
  });
  const arrive = useEffectEvent(() => isLeaving && onGone(marker.id));

  useLayoutEffect(() => {
    const from = shownAt.current;
    const to = {lat, lng};
    if (from.lat === lat && from.lng === lng && !isLeaving) return;
    const startedAt = Date.now();
    let frame = 0;
    const step = (): void => {
      const time = isReduced ? 1 : (Date.now() - startedAt) / GLIDE_MS;
      show(time < 1 ? between(from, to, 1 - (1 - time) ** 3) : to);
      if (time < 1) frame = requestAnimationFrame(step);
      else arrive();
    };
    step();
    return () => cancelAnimationFrame(frame);
  }, [lat, lng, isLeaving, isReduced]);
}
