import type {Position} from '@journal/core/geo/position';
import type {Favourite} from '@journal/core/places/placeSchemas';
import {type FC, useState} from 'react';
import {PlaceSearch} from '@/components/blocks/PlaceSearch/PlaceSearch';
import type {ScreenProps} from '@/types/navigation';
import {FavouriteSheet} from '../FavouriteSheet/FavouriteSheet';
import {NewFavouriteSheet} from '../NewFavouriteSheet/NewFavouriteSheet';
import {FavouriteList} from './components/FavouriteList';

export const FavouritesScreen: FC<ScreenProps<'Favourites'>> = ({navigation}) => {
  const [typed, setTyped] = useState('');
  const [newPlace, setNewPlace] = useState<Position>();
  const [opened, setOpened] = useState<Favourite>();

  const showOnMap = ({id}: Favourite): void => {
    setOpened(undefined);
    navigation.navigate('Tabs', {screen: 'Map', params: {favourite: id}}, {pop: true});
  };

  return (
    <>
      <FavouriteList isHidden={typed.trim() !== ''} onPress={setOpened}>
        <PlaceSearch
          label="Search cities and favourites"
          typed={typed}
          onType={setTyped}
          locateLabel="Save my position"
          onLocated={setNewPlace}
          onCityPress={setNewPlace}
          onFavouritePress={setOpened}
        />
      </FavouriteList>
      {newPlace && <NewFavouriteSheet place={newPlace} onSaved={() => setTyped('')} onClose={() => setNewPlace(undefined)} />}
      {opened && <FavouriteSheet favourite={opened} onShowOnMap={() => showOnMap(opened)} onClose={() => setOpened(undefined)} />}
    </>
  );
};
