import type {MapLibreMap, MapMouseEvent, MapTouchEvent} from 'maplibre-gl';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {LONG_PRESS_MS} from '../../utils/pressLimits';
import {positionOf} from './createMap';

const HOLD_ENDERS = ['mouseup', 'mouseout', 'touchend', 'touchcancel', 'movestart', 'remove'] as const;

/** A long press is a held button or finger, or a right click. */
export function watchPresses(map: MapLibreMap, {onPress, onLongPress}: Pick<MapEngineProps, 'onPress' | 'onLongPress'>): void {
  let hold: ReturnType<typeof setTimeout> | undefined;
  let isSpent = false;
  const isOnGround = (event: MapMouseEvent | MapTouchEvent): boolean => event.originalEvent.target === map.getCanvas();

  const pressLong = (event: MapMouseEvent | MapTouchEvent): void => {
    if (!isSpent && isOnGround(event)) onLongPress(positionOf(event.lngLat));
    isSpent = true;
  };
  const begin = (event: MapMouseEvent | MapTouchEvent): void => {
    clearTimeout(hold);
    isSpent = false;
    if (!('points' in event) || event.points.length === 1) hold = setTimeout(() => pressLong(event), LONG_PRESS_MS);
  };

  map.on('mousedown', begin);
  map.on('touchstart', begin);
  HOLD_ENDERS.forEach((name) => map.on(name, () => clearTimeout(hold)));
  map.on('contextmenu', pressLong);
  map.on('click', (event) => !isSpent && isOnGround(event) && onPress(positionOf(event.lngLat)));
}
