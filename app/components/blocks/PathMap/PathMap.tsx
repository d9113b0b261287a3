import {type FC, useImperativeHandle, useMemo, useRef} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {SLATE} from '@/components/blocks/IconPin/iconPinLook';
import {MapSurface} from '@/components/blocks/MapSurface/MapSurface';
import type {MapMarker} from '@/components/blocks/MapSurface/types/MapMarker';
import type {MapHandle} from '@/components/blocks/MapSurface/types/MapSurfaceProps';
import {useAccount} from '@/hooks/useAccount';
import type {PathMapProps} from './types/PathMapProps';
import {drawingOfPath} from './utils/drawingOfPath';
import {usePathCamera} from './utils/usePathCamera';

export const PathMap: FC<PathMapProps> = ({ref, segments, kind, tags = [], isLive, ownPosition, isStill, onTagPress}) => {
  const {mapStyle} = useAccount();
  const map = useRef<MapHandle>(null);
  const {lines, dots, end} = useMemo(() => drawingOfPath(segments, {kind, mapStyle, isLive}), [segments, kind, mapStyle, isLive]);
  const head = isLive ? ownPosition ?? end : end;
  const {cameraFor, onViewChange, isAstray, recentre} = usePathCamera(map, {segments, tags, isLive}, head);

  useImperativeHandle(ref, () => ({capture: async () => end && map.current?.capture()}), [end]);

  const markers = tags.map(({id, lat, lng, label, photoUrl}): MapMarker => ({
    id,
    position: {lat, lng},
    face: {icon: photoUrl === undefined ? 'tag' : 'camera', color: SLATE},
    label: `Tag: ${label}`,
  }));

  return (
    <View className="flex-1">
      <MapSurface
        ref={map}
        label="Map of the route"
        initialCamera={cameraFor}
        mapStyle={mapStyle}
        lines={lines}
        dots={dots}
        markers={markers}
        ownPosition={isLive ? head : ownPosition}
        isStill={isStill}
        onViewChange={onViewChange}
        onMarkerPress={(id) => onTagPress?.(tags.find((tag) => tag.id === id)!)}
      />
      {isAstray && (
        <IconButton
          icon={isLive ? 'crosshairs-gps' : 'fit-to-screen-outline'}
          label={isLive ? 'Follow my position' : 'Show the whole route'}
          className="absolute bottom-s right-s rounded-full bg-card shadow-card"
          onPress={recentre}
        />
      )}
    </View>
  );
};
