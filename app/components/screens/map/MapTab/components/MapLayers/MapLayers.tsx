import type {Chosen} from '@journal/core/mapView/choice';
import type {FC} from 'react';
import {MapSurface} from '@/components/blocks/MapSurface/MapSurface';
import type {MapSurfaceProps} from '@/components/blocks/MapSurface/types/MapSurfaceProps';
import {useAccount} from '@/hooks/useAccount';
import {useOwnPosition} from '@/hooks/useOwnPosition';
import {useLines} from '../../utils/useLines';
import type {MapCamera} from '../../utils/useMapCamera';
import type {IndexedContent} from '../../utils/useMapContent';
import {useMarkers} from '../../utils/useMarkers';
import type {SelectionActions} from '../../utils/useSelection';

type MapLayersProps = Pick<MapSurfaceProps, 'initialCamera'> & {
  content: IndexedContent;
  chosen: Chosen | null;
  camera: MapCamera;
  actions: SelectionActions;
};

/** A location tick renders from here down, with the very same pins and lines. */
const SurfaceWithPosition: FC<MapSurfaceProps> = (props) => <MapSurface {...props} ownPosition={useOwnPosition()} />;

export const MapLayers: FC<MapLayersProps> = ({content, chosen, camera: {surfaceRef, follow}, actions, initialCamera}) => {
  const {mapStyle} = useAccount();
  const {markers, fan, pinOf, glideTo, showView} = useMarkers(content, chosen);
  const {lines, followView} = useLines(content, chosen, fan);
  return (
    <SurfaceWithPosition
      ref={surfaceRef}
      label="Map of your activities"
      initialCamera={initialCamera}
      mapStyle={mapStyle}
      lines={lines}
      markers={markers}
      glideTo={glideTo}
      onViewChange={(change) => {
        follow(change);
        actions.followView(change);
        showView(change);
        followView(change);
      }}
      onMarkerPress={(markerId) => {
        const pin = pinOf(markerId);
        if (pin) actions.pressPin(pin);
      }}
      onPress={({position, view}) => actions.pressRoutes(content.routeIndex.routesAt(position, view.zoom, content.routeTypes))}
    />
  );
};
