import type {Position} from '@journal/core/geo/position';
import {type FC, useEffect, useMemo, useRef} from 'react';
import {View} from 'react-native';
import {MapSurface} from '@/components/blocks/MapSurface/MapSurface';
import type {MapLine} from '@/components/blocks/MapSurface/types/MapLine';
import type {MapMarker} from '@/components/blocks/MapSurface/types/MapMarker';
import type {Camera, MapHandle} from '@/components/blocks/MapSurface/types/MapSurfaceProps';
import {useAccount} from '@/hooks/useAccount';
import {usePalette} from '@/hooks/usePalette';

const WORLD: Camera = {lat: 25, lng: 10, zoom: 0};
const CITY_ZOOM = 8;
const NO_LINES: MapLine[] = [];

export const HomePreview: FC<{position: Position | null}> = ({position}) => {
  const {mapStyle} = useAccount();
  const {accent} = usePalette();
  const map = useRef<MapHandle>(null);
  const camera = useMemo(() => position ? {lat: position.lat, lng: position.lng, zoom: CITY_ZOOM} : WORLD, [position]);
  useEffect(() => map.current?.moveTo(camera, {isInstant: true}), [camera]);

  const markers = useMemo(
    (): MapMarker[] => position ? [{id: 'home', position, label: 'Home', face: {icon: 'home', color: accent}}] : [],
    [position, accent],
  );
  return (
    <View className="h-200 overflow-hidden rounded-control">
      <MapSurface ref={map} label="Map of your home" initialCamera={camera} mapStyle={mapStyle} lines={NO_LINES} markers={markers} isStill />
    </View>
  );
};
