import type {Favourite} from '@journal/core/places/placeSchemas';
import {useQuery} from '@tanstack/react-query';
import {FAVOURITES_KEY} from '@/utils/FavouriteShelf/FavouriteShelf';
import {useAppServices} from './useAppServices';

type FavouritesState = {
  /** The server's list, or until that comes, the copy on the device. */
  favourites: Favourite[] | undefined;
  error: Error | null;
  retry: () => void;
};

export function useFavourites({isWanted = true} = {}): FavouritesState {
  const shelf = useAppServices().favourites;
  const fetched = useQuery({queryKey: FAVOURITES_KEY, queryFn: () => shelf.fetch(), enabled: isWanted});
  const copy = useQuery({queryKey: ['copyOfFavourites'], queryFn: () => shelf.readCopy(), enabled: isWanted, staleTime: Infinity});
  return {favourites: fetched.data ?? copy.data ?? undefined, error: fetched.error, retry: () => void fetched.refetch()};
}
