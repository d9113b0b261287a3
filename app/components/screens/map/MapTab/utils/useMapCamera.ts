import type {Viewport} from '@journal/core/geo/mercator';
import {type RefObject, useMemo, useRef, useState} from 'react';
import type {MapHandle, ViewChange} from '@/components/blocks/MapSurface/types/MapSurfaceProps';
import {useKeepCamera} from './useLastCamera';

export type MapCamera = {
  surfaceRef: RefObject<MapHandle | null>;
  /** False until the map has reported its first view. */
  isReady: boolean;
  currentView: () => Viewport;
  moveTo: MapHandle['moveTo'];
  follow: (change: ViewChange) => void;
};

/** The view is kept out of React state, so that a moving camera redraws no header or button. */
export function useMapCamera(): MapCamera {
  const surfaceRef = useRef<MapHandle>(null);
  const view = useRef<Viewport>(null);
  const hasMoved = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const keepCamera = useKeepCamera();

  return useMemo(() => ({
    surfaceRef,
    isReady,
    currentView: () => view.current!,
    moveTo(camera, options) {
      hasMoved.current = true;
      surfaceRef.current?.moveTo(camera, options);
    },
    follow(change) {
      view.current = change.view;
      hasMoved.current ||= change.isByMember;
      if (!isReady) setIsReady(true);
      if (change.isResting && hasMoved.current) keepCamera(change.view);
    },
  }), [isReady, keepCamera]);
}
