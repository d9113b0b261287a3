import {type FC, memo, useLayoutEffect, useRef} from 'react';
import type {MapMarker} from 'react-native-maps';
import {useReducedMotion} from '@/hooks/useReducedMotion';
import type {ShownMarker} from '../../types/MapEngineProps';
import {MARKER_SIZE} from '../../types/MapMarker';
import {Glider} from '../../utils/Glider';
import {isSameMarker} from '../../utils/isSameMarker';
import {layerOf} from '../../utils/markerLayers';
import {FaceMarker} from './FaceMarker';
import {toLatLng} from './regions';

type PhonePinProps = {marker: ShownMarker; onPress: (id: string) => void; onGone: (id: string) => void};

const GlidingPin: FC<PhonePinProps> = (props) => {
  const {id, position, face, faceKey, label, isLeaving} = props.marker;
  const marker = useRef<MapMarker>(null);
  const glider = useRef<Glider>(null);
  const isReduced = useReducedMotion();
  useLayoutEffect(() => {
    glider.current ??= new Glider(props.marker, (place) => marker.current?.setCoordinates(toLatLng(place)));
    glider.current.follow(props.marker, isReduced, props.onGone);
  }, [props.marker, props.onGone, isReduced]);
  useLayoutEffect(() => () => glider.current?.stop(), []);

  return (
    <FaceMarker
      ref={marker}
      position={position}
      size={MARKER_SIZE}
      faceKey={faceKey}
      zIndex={layerOf(props.marker)}
      label={isLeaving ? undefined : label}
      onPress={isLeaving ? undefined : () => props.onPress(id)}
    >
      {face}
    </FaceMarker>
  );
};

export const PhonePin = memo<PhonePinProps>(GlidingPin, isSameMarker);
