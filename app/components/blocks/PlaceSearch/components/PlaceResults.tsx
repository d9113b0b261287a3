import type {City, Favourite} from '@journal/core/places/placeSchemas';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import type {FC} from 'react';
import {Notice} from '@/components/blocks/Notice/Notice';
import {PlaceRow} from '@/components/blocks/PlaceRow/PlaceRow';
import {RetryNotice} from '@/components/blocks/RetryNotice/RetryNotice';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Spinner} from '@/components/blocks/Spinner/Spinner';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useOwnPosition} from '@/hooks/useOwnPosition';
import {searchPlacesOptions} from '@/openapi-client/@tanstack/react-query.gen';

export type PlaceResultsProps = {
  typed: string;
  onCityPress: (city: City) => void;
  /** Without it, only cities are listed. */
  onFavouritePress?: (favourite: Favourite) => void;
};

/** To about ten metres, so that a wavering fix does not search again and again. */
const rounded = (degrees: number): number => Number(degrees.toFixed(4));

export const PlaceResults: FC<PlaceResultsProps> = ({typed, onCityPress, onFavouritePress}) => {
  const position = useOwnPosition();
  const query = {q: typed.trim(), ...position && {lat: rounded(position.lat), lng: rounded(position.lng)}};
  const {data, error, refetch} = useQuery({...searchPlacesOptions({query}), placeholderData: keepPreviousData, gcTime: 0});

  if (error) return <RetryNotice title="Couldn't search" error={error} onRetry={refetch} />;
  if (!data) return <Spinner label="Searching" />;

  const favourites = onFavouritePress ? data.favourites : [];
  if (favourites.length + data.cities.length === 0) {
    return <Notice icon="map-search-outline" title="No places found" message="Check the spelling, or try the nearest town." />;
  }
  return (
    <>
      <RowGroup isBare>
        {favourites.map((place) => <PlaceRow key={place.id} place={place} isFavourite onPress={() => onFavouritePress?.(place)} />)}
        {data.cities.map((place) => <PlaceRow key={place.id} place={place} onPress={() => onCityPress(place)} />)}
      </RowGroup>
      <Typography variant="caption" className="pb-xs">Cities from GeoNames, CC BY 4.0</Typography>
    </>
  );
};
