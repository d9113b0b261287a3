import type {Position} from '@journal/core/geo/position';
import type {MapLibreMap} from 'maplibre-gl';
import {type FC, useLayoutEffect} from 'react';
import {createPortal} from 'react-dom';
import {View} from 'react-native';
import {LAYERS} from '../../utils/markerLayers';
import {OwnDot} from '../OwnDot/OwnDot';
import {OwnRipple, RIPPLE_SIZE} from '../OwnRipple/OwnRipple';
import {useWebMarker} from './useWebMarker';

export const WebOwnPosition: FC<{map: MapLibreMap; position: Position}> = ({map, position}) => {
  const marker = useWebMarker(map, position, LAYERS.ownPosition);
  useLayoutEffect(() => {
    marker.setLngLat(position);
  }, [marker, position]);

  return createPortal(
    <View className="items-center justify-center" style={{width: RIPPLE_SIZE, height: RIPPLE_SIZE}}>
      <OwnRipple />
      <OwnDot />
    </View>,
    marker.getElement(),
  );
};
