import {isSameValue} from '@journal/core/history/keepIdentity';
import {type FC, memo, useLayoutEffect, useRef} from 'react';
import type {MapMarker} from 'react-native-maps';
import {useFeed} from '@/hooks/useFeed';
import {useReducedMotion} from '@/hooks/useReducedMotion';
import type {MapEngineProps, ShownMarker} from '../../types/MapEngineProps';
import {MARKER_SIZE} from '../../types/MapMarker';
import {Glider} from '../../utils/Glider';
import {layerOf} from '../../utils/markerLayers';
import {MarkerFace} from '../MarkerFace/MarkerFace';
import {FaceMarker} from './FaceMarker';
import {toLatLng} from './regions';

type PhonePinProps = {marker: ShownMarker; onPress: (id: string) => void};

const GlidingPin: FC<PhonePinProps> = (props) => {
  const {id, position, face, label, isLeaving} = props.marker;
  const marker = useRef<MapMarker>(null);
  const glider = useRef<Glider>(null);
  const isReduced = useReducedMotion();
  useLayoutEffect(() => {
    glider.current ??= new Glider(props.marker, (place) => marker.current?.setCoordinates(toLatLng(place)));
    glider.current.glideTo(props.marker.position, isReduced);
  }, [props.marker, isReduced]);
  useLayoutEffect(() => () => glider.current?.stop(), []);

  return (
    <FaceMarker
      ref={marker}
      position={position}
      size={MARKER_SIZE}
      faceKey={JSON.stringify(face)}
      zIndex={layerOf(props.marker)}
      label={isLeaving ? undefined : label}
      onPress={isLeaving ? undefined : () => props.onPress(id)}
    >
      <MarkerFace face={face} />
    </FaceMarker>
  );
};

const looksTheSame = ({marker: a}: PhonePinProps, {marker: b}: PhonePinProps): boolean =>
  a === b || isSameValue({...a, glideFrom: undefined}, {...b, glideFrom: undefined});

const SteadyPin = memo(GlidingPin, looksTheSame);

export const PhonePins: FC<Pick<MapEngineProps, 'markers'> & Pick<PhonePinProps, 'onPress'>> = ({markers, onPress}) =>
  useFeed(markers).map((marker) => <SteadyPin key={marker.id} marker={marker} onPress={onPress} />);
