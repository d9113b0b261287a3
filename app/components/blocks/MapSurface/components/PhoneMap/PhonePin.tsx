import {type FC, memo, useRef} from 'react';
import type {MapMarker} from 'react-native-maps';
import type {MarkerProps} from '../../types/MapEngineProps';
import {MARKER_SIZE} from '../../types/MapMarker';
import {isSameMarker} from '../../utils/isSameMarker';
import {layerOf} from '../../utils/markerLayers';
import {useGlide} from '../../utils/useGlide';
import {FaceMarker} from './FaceMarker';
import {toLatLng} from './regions';

const GlidingPin: FC<MarkerProps> = (props) => {
  const {id, position, face, faceKey, label, isLeaving} = props.marker;
  const marker = useRef<MapMarker>(null);
  useGlide(props, (place) => marker.current?.setCoordinates(toLatLng(place)));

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

export const PhonePin = memo(GlidingPin, isSameMarker);
