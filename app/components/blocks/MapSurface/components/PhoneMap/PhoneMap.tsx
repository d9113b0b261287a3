import {MAX_ZOOM} from '@journal/core/geo/mercator';
import {type FC, useEffect, useImperativeHandle, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import MapView, {type MapPressEvent} from 'react-native-maps';
import {captureRef} from 'react-native-view-shot';
import useLatestCallback from 'use-latest-callback';
import {DOT_RADIUS, DOT_RIM} from '../../types/MapDot';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {LAYERS} from '../../utils/markerLayers';
import {OwnDot} from '../OwnDot/OwnDot';
import {FaceMarker} from './FaceMarker';
import {GOOGLE_STYLES} from './googleStyles';
import {PhoneCamera} from './PhoneCamera';
import {PhoneLines} from './PhoneLines';
import {PhonePins} from './PhonePins';
import {fromLatLng, googleCameraOf, regionOf} from './regions';
import {RippleOverlay} from './RippleOverlay';

const IMAGE = {format: 'jpg', quality: 0.9} as const;
const DOT_SIZE = 2 * (DOT_RADIUS + DOT_RIM);
/** Apple passes a pin's tap on to the map too, once it has waited out a double tap. */
const ECHO_MS = 600;

export const PhoneMap: FC<MapEngineProps> = ({ref, feed, mapStyle, ownPosition, isStill, bottomInset, ...props}) => {
  const isApple = Platform.OS === 'ios';
  const frame = useRef<View>(null);
  const map = useRef<MapView>(null);
  const echoUntil = useRef(0);
  const [camera] = useState(() => new PhoneCamera(feed));
  const [opening] = useState(() => isApple ? {initialRegion: regionOf(feed.view)} : {initialCamera: googleCameraOf(feed.view)});
  const [isReady, setReady] = useState(false);
  useEffect(() => camera.stop, [camera]);

  useImperativeHandle(ref, () => isReady ? {
    moveTo: (target, durationMs) => camera.moveTo(target, durationMs),
    // view-shot cannot see Google's map.
    capture: async () => isApple ? captureRef(frame, IMAGE) : map.current?.takeSnapshot(IMAGE),
  } : undefined, [camera, isApple, isReady]);

  const start = (): void => {
    if (map.current) camera.attach(map.current);
    setReady(true);
  };
  const pressMarker = useLatestCallback((id: string) => {
    if (isApple) echoUntil.current = Date.now() + ECHO_MS;
    props.onMarkerPress(id);
  });
  const pressMap = ({nativeEvent}: MapPressEvent): void => {
    if (Date.now() >= echoUntil.current) props.onPress(fromLatLng(nativeEvent.coordinate));
    echoUntil.current = 0;
  };

  return (
    <View ref={frame} collapsable={false} className="flex-1" onTouchStart={camera.noteTouch}>
      <MapView
        ref={map}
        accessibilityLabel={props.label}
        style={StyleSheet.absoluteFill}
        {...opening}
        // The library counts Apple's zoom from a world twice as wide.
        maxZoomLevel={isApple ? MAX_ZOOM - 1 : MAX_ZOOM}
        customMapStyle={isApple ? undefined : GOOGLE_STYLES[mapStyle]}
        userInterfaceStyle={isApple && mapStyle === 'night' ? 'dark' : 'light'}
        mapType={isApple ? 'mutedStandard' : 'standard'}
        legalLabelInsets={bottomInset > 0 ? {top: 0, left: 0, right: 0, bottom: bottomInset} : undefined}
        scrollEnabled={!isStill}
        zoomEnabled={!isStill}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        showsIndoors={false}
        poiClickEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={start}
        onRegionChange={isReady ? camera.noteMove : undefined}
        onRegionChangeComplete={isReady ? camera.noteRest : undefined}
        onPress={pressMap}
        onLongPress={({nativeEvent}) => props.onLongPress(fromLatLng(nativeEvent.coordinate))}
      >
        <PhoneLines lines={props.lines} mapStyle={mapStyle} />
        {props.dots.map(({id, position, fill, rim}) => (
          <FaceMarker key={id} position={position} size={DOT_SIZE} faceKey={fill + rim} zIndex={LAYERS.dots}>
            <View className="size-full rounded-full" style={{backgroundColor: fill, borderColor: rim, borderWidth: DOT_RIM}} />
          </FaceMarker>
        ))}
        {ownPosition && <FaceMarker position={ownPosition} size={28} faceKey="own" zIndex={LAYERS.ownPosition}><OwnDot /></FaceMarker>}
        <PhonePins markers={props.markers} onPress={pressMarker} />
      </MapView>
      {ownPosition && <RippleOverlay feed={feed} position={ownPosition} />}
    </View>
  );
};
