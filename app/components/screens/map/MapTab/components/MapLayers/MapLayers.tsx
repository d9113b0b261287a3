import type {Viewport} from '@journal/core/geo/mercator';
import type {Chosen} from '@journal/core/mapView/choice';
import {type FC, useCallback} from 'react';
import {MapSurface} from '@/components/blocks/MapSurface/MapSurface';
import type {MapSurfaceProps} from '@/components/blocks/MapSurface/types/MapSurfaceProps';
import {useAccount} from '@/hooks/useAccount';
import {useOwnPosition} from '@/hooks/useOwnPosition';
import {useLines} from '../../utils/useLines';
import type {MapCamera} from '../../utils/useMapCamera';
import type {IndexedContent} from '../../utils/useMapContent';
import {useMarkers} from '../../utils/useMarkers';
import type {SelectionActions} from '../../utils/useSelection';
import {useFavouritePins} from './useFavouritePins';

type MapLayersProps = Pick<MapSurfaceProps, 'initialCamera'> & {
  content: IndexedContent;
  chosen: Chosen | null;
  camera: MapCamera;
  actions: SelectionActions;
};

/** A location tick renders from here down, with the very same pins and lines. */
const SurfaceWithPosition: FC<MapSurfaceProps> = (props) => <MapSurface {...props} ownPosition={useOwnPosition()} />;

/** A camera change renders nothing here: the map asks for its markers, and is fed its lines. */
export const MapLayers: FC<MapLayersProps> = ({content, chosen, camera, actions, initialCamera}) => {
  const {surfaceRef, follow} = camera;
  const {mapStyle} = useAccount();
  const favourites = useFavouritePins(camera, actions.clear);
  const {markersIn, pinOf, glideFrom, glideTo} = useMarkers(content, chosen);
  const {lines, followView} = useLines(content, chosen);
  const allMarkersIn = useCallback((view: Viewport) => favourites.markers.concat(markersIn(view)), [favourites.markers, markersIn]);
  return (
    <>
      <SurfaceWithPosition
        ref={surfaceRef}
        label="Map of your activities"
        initialCamera={initialCamera}
        mapStyle={mapStyle}
        lines={lines}
        markers={allMarkersIn}
        glideFrom={glideFrom}
        glideTo={glideTo}
        onViewChange={(change) => {
          follow(change);
          actions.followView(change);
          followView(change);
          favourites.followView(change);
        }}
        onMarkerPress={(markerId) => {
          const pin = pinOf(markerId, camera.currentView());
          if (pin) actions.pressPin(pin);
          else favourites.pressMarker(markerId);
        }}
        onPress={({position, view}) => actions.pressRoutes(content.routeIndex.routesAt(position, view.zoom, content.routeTypes))}
        onLongPress={favourites.pressLong}
      />
      {favourites.sheet}
    </>
  );
};
