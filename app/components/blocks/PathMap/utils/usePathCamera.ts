import type {MapSize} from '@journal/core/geo/fitView';
import type {Position} from '@journal/core/geo/position';
import {type RefObject, useEffect, useEffectEvent, useRef, useState} from 'react';
import type {Camera, MapHandle, ViewChange} from '@/components/blocks/MapSurface/types/MapSurfaceProps';
import type {PathMapProps} from '../types/PathMapProps';
import {frameOfPath} from './frameOfPath';

const LIVE_ZOOM = 16.5;

type Path = Pick<PathMapProps, 'segments' | 'isLive'> & {tags: readonly Position[]};

type PathCamera = {cameraFor: (size: MapSize) => Camera; onViewChange: (change: ViewChange) => void; isAstray: boolean; recentre: () => void};

/** Keeps the whole path in view, or follows `head` when live, until the member moves the map themselves. */
export function usePathCamera(map: RefObject<MapHandle | null>, {segments, tags, isLive}: Path, head: Position | undefined): PathCamera {
  const [size, setSize] = useState<MapSize>();
  const [isAstray, setAstray] = useState(false);
  const shownZoom = useRef(0);

  const cameraFor = (mapSize: MapSize): Camera =>
    isLive && head ? {lat: head.lat, lng: head.lng, zoom: LIVE_ZOOM} : frameOfPath([...segments.flat(), ...tags], mapSize);

  const frame = useEffectEvent((mapSize: MapSize) => {
    const camera = cameraFor(mapSize);
    // The first fix would otherwise dive in from a view of the whole world.
    map.current?.moveTo(camera, {isInstant: !isLive || Math.abs(camera.zoom - shownZoom.current) > 6});
  });
  useEffect(() => {
    if (size && !isAstray) frame(size);
  }, [size, isAstray, isLive, head?.lat, head?.lng, segments.length]);

  const onViewChange = ({view: {width, height, zoom}, isByMember}: ViewChange): void => {
    shownZoom.current = zoom;
    if (isByMember) setAstray(true);
    if (width !== size?.width || height !== size.height) setSize({width, height});
  };

  return {cameraFor, onViewChange, isAstray, recentre: () => setAstray(false)};
}
