import type {Viewport} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';
import type {Favourite} from '@journal/core/places/placeSchemas';
import {MOST_PLACE_PINS, placesToPin} from '@journal/core/places/placesToPin';
import {type NavigationProp, type RouteProp, useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {type ReactNode, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {SLATE} from '@/components/blocks/IconPin/iconPinLook';
import type {MapMarker} from '@/components/blocks/MapSurface/types/MapMarker';
import type {MapPress, ViewChange} from '@/components/blocks/MapSurface/types/MapSurfaceProps';
import {FavouriteSheet} from '@/components/screens/favourites/FavouriteSheet/FavouriteSheet';
import {NewFavouriteSheet} from '@/components/screens/favourites/NewFavouriteSheet/NewFavouriteSheet';
import {useFavourites} from '@/hooks/useFavourites';
import type {TabParams} from '@/types/navigation';
import type {MapCamera} from '../../utils/useMapCamera';

type FavouritePins = {
  markers: readonly MapMarker[];
  sheet: ReactNode;
  followView: (change: ViewChange) => void;
  pressMarker: (markerId: string) => void;
  pressLong: (press: MapPress) => void;
};

const SPOT_ZOOM = 15;

const markerOf = ({id, name, lat, lng}: Favourite): MapMarker =>
  ({id, position: {lat, lng}, label: `Favourite: ${name}`, face: {icon: 'star', color: SLATE}, layer: -1});

/** Favourites are no part of the clusters. They lie under the pins of activities, and are asked for only once the map is up. */
export function useFavouritePins(camera: MapCamera, onJump: () => void): FavouritePins {
  const {favourites} = useFavourites({isWanted: camera.isReady});
  const [restingView, setRestingView] = useState<Viewport>();
  const [opened, setOpened] = useState<Favourite>();
  const [newPlace, setNewPlace] = useState<Position>();
  const [shownId, setShownId] = useState<string>();

  const markers = useMemo(() => {
    if (!favourites || !camera.isReady) return [];
    return placesToPin(favourites, restingView ?? camera.currentView(), favourites.find(({id}) => id === shownId)).map(markerOf);
  }, [favourites, camera, restingView, shownId]);

  const navigation = useNavigation<NavigationProp<TabParams, 'Map'>>();
  const wantedId = useRoute<RouteProp<TabParams, 'Map'>>().params?.favourite;
  const wanted = wantedId === undefined ? undefined : favourites?.find(({id}) => id === wantedId);
  if (wanted && wanted.id !== shownId) setShownId(wanted.id);
  const isFocused = useIsFocused();
  const jumpTo = useEffectEvent(({lat, lng}: Position) => {
    onJump();
    camera.moveTo({lat, lng, zoom: SPOT_ZOOM}, {isInstant: true});
    navigation.setParams({favourite: undefined});
  });
  useEffect(() => {
    if (wanted && camera.isReady && isFocused) jumpTo(wanted);
  }, [wanted, camera.isReady, isFocused]);

  return {
    markers,
    sheet: isFocused && (
      <>
        {opened && <FavouriteSheet favourite={opened} onClose={() => setOpened(undefined)} />}
        {newPlace && <NewFavouriteSheet place={newPlace} onClose={() => setNewPlace(undefined)} />}
      </>
    ),
    followView: ({view, isResting}) => {
      // A few favourites are all drawn, so for them a moving camera renders nothing.
      const culledTo = favourites && favourites.length > MOST_PLACE_PINS ? view : undefined;
      if (isResting && culledTo !== restingView) setRestingView(culledTo);
    },
    pressMarker: (markerId) => setOpened(favourites?.find(({id}) => id === markerId)),
    pressLong: ({position}) => setNewPlace(position),
  };
}
