import type {Position} from '@journal/core/geo/position';
import {type FC, type PropsWithChildren, type Ref, use, useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import {type MapMarker, Marker} from 'react-native-maps';
import {MapStyleContext} from '../../utils/MapStyleContext';
import {toLatLng} from './regions';

const CENTRE = {x: 0.5, y: 0.5};

type FaceMarkerProps = PropsWithChildren<{
  ref?: Ref<MapMarker>;
  position: Position;
  size: number;
  faceKey: string;
  zIndex: number;
  label?: string;
  onPress?: () => void;
}>;

/** Android draws a marker's face into a bitmap: once, and again only when told to. */
export const FaceMarker: FC<FaceMarkerProps> = ({ref, position, size, faceKey, zIndex, label, onPress, children}) => {
  const marker = useRef<MapMarker>(null);
  const mapStyle = use(MapStyleContext);
  useImperativeHandle(ref, () => marker.current!, []);
  useEffect(() => marker.current?.redraw(), [faceKey, mapStyle]);

  return (
    <Marker ref={marker} coordinate={toLatLng(position)} anchor={CENTRE} zIndex={zIndex} tracksViewChanges={false} stopPropagation onPress={onPress}>
      <View
        collapsable={false}
        accessible={label !== undefined}
        role={label === undefined ? undefined : 'button'}
        aria-label={label}
        className="items-center justify-center"
        style={{width: size, height: size}}
        onLayout={() => marker.current?.redraw()}
      >
        {children}
      </View>
    </Marker>
  );
};
