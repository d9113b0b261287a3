import {fromScreen, type ScreenPoint, type Viewport} from '@journal/core/geo/mercator';
import {useRef} from 'react';
import type {GestureResponderEvent, GestureResponderHandlers} from 'react-native';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {LONG_PRESS_MS, PRESS_SLOP} from '../../utils/pressLimits';
import {clampZoom} from '../../utils/ViewFeed';

/** The middle of the fingers that are down, and the distance between them. */
type Grip = ScreenPoint & {fingers: number; spread: number};

function gripOf({nativeEvent}: GestureResponderEvent): Grip {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    fingers: nativeEvent.touches.length,
    spread: Math.max(1, Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY)),
  };
}

function dragged(view: Viewport, from: Grip, to: Grip): Viewport {
  const zoomed = {...view, zoom: clampZoom(view.zoom + Math.log2(to.spread / from.spread))};
  return {...zoomed, ...fromScreen({x: view.width / 2 + from.x - to.x, y: view.height / 2 + from.y - to.y}, zoomed)};
}

export function useSketchGestures({feed, onPress, onLongPress}: Pick<MapEngineProps, 'feed' | 'onPress' | 'onLongPress'>): GestureResponderHandlers {
  const gesture = useRef<{grip: Grip; point: ScreenPoint; startedAt: number; hasMoved: boolean}>(undefined);
  const rest = (): void => feed.report(feed.view, {isResting: true, isByMember: true});

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => {
      const {locationX: x, locationY: y} = event.nativeEvent;
      gesture.current = {grip: gripOf(event), point: {x, y}, startedAt: Date.now(), hasMoved: false};
    },
    onResponderMove: (event) => {
      const grip = gripOf(event);
      if (!gesture.current) return;
      const {grip: last, hasMoved} = gesture.current;
      if (!hasMoved && grip.fingers < 2 && Math.hypot(grip.x - last.x, grip.y - last.y) < PRESS_SLOP) return;
      gesture.current = {...gesture.current, grip, hasMoved: true};
      if (grip.fingers === last.fingers) feed.report(dragged(feed.view, last, grip), {isResting: false, isByMember: true});
    },
    onResponderRelease: () => {
      if (!gesture.current || gesture.current.hasMoved) return rest();
      const handler = Date.now() - gesture.current.startedAt < LONG_PRESS_MS ? onPress : onLongPress;
      handler(fromScreen(gesture.current.point, feed.view));
    },
    onResponderTerminate: rest,
  };
}
