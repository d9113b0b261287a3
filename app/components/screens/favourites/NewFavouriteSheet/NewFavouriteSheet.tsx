import type {Position} from '@journal/core/geo/position';
import {type City, favouriteNameSchema} from '@journal/core/places/placeSchemas';
import {randomUUID} from 'expo-crypto';
import {type FC, useState} from 'react';
import {NameSheet} from '@/components/blocks/NameSheet/NameSheet';
import {useAppServices} from '@/hooks/useAppServices';

type NewFavouriteSheetProps = {place: Position & Partial<City>; onSaved?: () => void; onClose: () => void};

export const NewFavouriteSheet: FC<NewFavouriteSheetProps> = ({place, onSaved, onClose}) => {
  const {favourites} = useAppServices();
  // One id for every try, so that a save whose reply was lost is not made twice.
  const [id] = useState(randomUUID);
  return (
    <NameSheet
      title="New favourite"
      label="Name"
      saveLabel="Save favourite"
      schema={favouriteNameSchema}
      initialName={place.name ?? ''}
      onSave={(name) => favourites.save({id, name, lat: place.lat, lng: place.lng, cityId: place.id}).then(onSaved)}
      onClose={onClose}
    />
  );
};
