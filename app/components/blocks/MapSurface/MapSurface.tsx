import type {MapSize} from '@journal/core/geo/fitView';
import {toScreen} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';
import {type FC, useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, useState} from 'react';
import {type LayoutChangeEvent, View} from 'react-native';
import {useReducedMotion} from '@/hooks/useReducedMotion';
import useLatestCallback from 'use-latest-callback';
import {MapEngine} from './components/MapEngine/MapEngine';
import type {MapDot} from './types/MapDot';
import type {EngineHandle} from './types/MapEngineProps';
import type {Camera, MapPress, MapSurfaceProps, ViewChange} from './types/MapSurfaceProps';
import {captureOrGiveUp} from './utils/captureOrGiveUp';
import {MAP_COLORS} from './utils/mapColors';
import {MapStyleContext} from './utils/MapStyleContext';
import {MarkerFeed} from './utils/MarkerFeed';
import {useLineFeed} from './utils/useLineFeed';
import {clampZoom, ViewFeed} from './utils/ViewFeed';

const MOVE_MS = 450;
const NO_DOTS: MapDot[] = [];

export const MapSurface: FC<MapSurfaceProps> = ({ref, initialCamera, mapStyle, ...props}) => {
  const [stage, setStage] = useState<{feed: ViewFeed; size: MapSize}>();
  const feed = stage?.feed;
  const engine = useRef<EngineHandle>(undefined);
  const earlyCamera = useRef<Camera>(undefined);
  const isReduced = useReducedMotion();
  const lines = useLineFeed(props.lines);
  const [markers] = useState(() => new MarkerFeed());

  const layOut = ({nativeEvent: {layout: {width, height}}}: LayoutChangeEvent): void => {
    // A hidden tab has no size; it keeps the view that it had.
    if (!(width > 0 && height > 0) || (width === stage?.size.width && height === stage.size.height)) return;
    const size = {width, height};
    const firstCamera = (): Camera => earlyCamera.current ?? (typeof initialCamera === 'function' ? initialCamera(size) : initialCamera);
    feed?.resize(size);
    setStage({feed: feed ?? new ViewFeed(firstCamera(), size), size});
  };

  const announce = useEffectEvent((change: ViewChange) => props.onViewChange?.(change));
  useEffect(() => {
    if (!feed) return;
    const unsubscribe = feed.subscribe((change) => announce(change));
    announce(feed.latest());
    return unsubscribe;
  }, [feed]);

  const showMarkers = useEffectEvent(({view}: ViewChange) => markers.show(view, isReduced ? {markers: props.markers} : props));
  useLayoutEffect(() => feed?.subscribe((change) => showMarkers(change)), [feed]);
  useLayoutEffect(() => feed && showMarkers(feed.latest()), [feed, props.markers]);

  const moveTo = useLatestCallback((camera: Camera, {isInstant = false} = {}) => {
    if (engine.current) engine.current.moveTo({...camera, zoom: clampZoom(camera.zoom)}, isInstant || isReduced ? 0 : MOVE_MS);
    else if (feed) feed.report(camera, {isResting: true, isByMember: false});
    else earlyCamera.current = camera;
  });
  useImperativeHandle(ref, () => ({moveTo, capture: () => captureOrGiveUp(async () => engine.current?.capture())}), [moveTo]);

  const press = (position: Position, handler?: (press: MapPress) => void): void =>
    feed && handler?.({position, point: toScreen(position, feed.view), view: feed.view});
  const onPress = useLatestCallback((position: Position) => press(position, props.onPress));
  const onLongPress = useLatestCallback((position: Position) => press(position, props.onLongPress));
  const onMarkerPress = useLatestCallback((id: string) => props.onMarkerPress?.(id));

  return (
    <View testID="map-surface" className="flex-1 overflow-hidden" style={{backgroundColor: MAP_COLORS[mapStyle].land}} onLayout={layOut}>
      {stage && (
        <MapStyleContext value={mapStyle}>
          <MapEngine
            {...stage}
            ref={engine}
            label={props.label}
            mapStyle={mapStyle}
            lines={lines}
            dots={props.dots ?? NO_DOTS}
            markers={markers}
            ownPosition={props.ownPosition}
            isStill={props.isStill ?? false}
            bottomInset={props.bottomInset ?? 0}
            onMarkerPress={onMarkerPress}
            onPress={onPress}
            onLongPress={onLongPress}
          />
        </MapStyleContext>
      )}
    </View>
  );
};
