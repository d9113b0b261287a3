import type {Favourite} from '@journal/core/places/placeSchemas';
import {MOST_PLACE_PINS} from '@journal/core/places/placesToPin';
import {withDistance} from '@journal/core/places/withDistance';
import type {FC, PropsWithChildren} from 'react';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Notice} from '@/components/blocks/Notice/Notice';
import {COLUMN} from '@/components/blocks/Page/Page';
import {PlaceRow} from '@/components/blocks/PlaceRow/PlaceRow';
import {RetryNotice} from '@/components/blocks/RetryNotice/RetryNotice';
import {Spinner} from '@/components/blocks/Spinner/Spinner';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useAccount} from '@/hooks/useAccount';
import {useFavourites} from '@/hooks/useFavourites';
import {useLocationAccess} from '@/hooks/useLocationAccess';
import {useOwnPosition} from '@/hooks/useOwnPosition';
import {classNames} from '@/utils/classNames';

type FavouriteListProps = PropsWithChildren<{isHidden: boolean; onPress: (favourite: Favourite) => void}>;

const EMPTY = (
  <Notice icon="star-outline" title="No favourites yet" message="Search for a city, save your position, or press and hold a spot on the map." />
);

const CROWDED = `The map draws up to ${MOST_PLACE_PINS} at a time. Zoom in for the others, or choose one here.`;

/** The children stand above the list and scroll with it. */
export const FavouriteList: FC<FavouriteListProps> = ({isHidden, onPress, children}) => {
  const {favourites, error, retry} = useFavourites();
  const {home} = useAccount();
  const origin = useOwnPosition() ?? home;
  const access = useLocationAccess();
  const lacksDistances = !origin && (access === 'denied' || access === 'off');
  const insets = useSafeAreaInsets();
  const rows = isHidden ? [] : withDistance(favourites ?? [], origin);

  return (
    <FlatList
      data={rows}
      renderItem={({item, index}) => (
        <View className={classNames('bg-card px-m', index === 0 && 'rounded-t-card', index === rows.length - 1 && 'rounded-b-card')}>
          <View className={index ? 'border-t border-line' : undefined}><PlaceRow place={item} isFavourite onPress={() => onPress(item)} /></View>
        </View>
      )}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={classNames(COLUMN, 'gap-0')}
      ListHeaderComponent={(
        <View className="gap-m pb-m">
          {lacksDistances && <Typography variant="caption">Allow location, or set your home in Settings, to see distances.</Typography>}
          {children}
          {!isHidden && error && <RetryNotice title={`Couldn't ${favourites ? 'refresh' : 'load'} your favourites`} error={error} onRetry={retry} />}
          {rows.length > MOST_PLACE_PINS && <Typography variant="caption">{CROWDED}</Typography>}
        </View>
      )}
      ListEmptyComponent={isHidden || error ? null : favourites ? EMPTY : <Spinner label="Loading your favourites" />}
      ListFooterComponent={<View style={{height: insets.bottom}} />}
    />
  );
};
