import type {FC} from 'react';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HistoryGap} from '@/components/blocks/HistoryGap/HistoryGap';
import {Notice} from '@/components/blocks/Notice/Notice';
import {COLUMN} from '@/components/blocks/Page/Page';
import {useHistory} from '@/hooks/useHistory';
import {SavedRouteCard} from './components/SavedRouteCard';

const EMPTY = <Notice icon="map-marker-path" title="No saved routes" message="Open an entry that has a path and choose “Save as route”." />;

export const SavedRoutesScreen: FC = () => {
  const {savedRoutes} = useHistory();
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      data={savedRoutes}
      renderItem={({item}) => <SavedRouteCard route={item} />}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={COLUMN}
      ListEmptyComponent={<HistoryGap>{EMPTY}</HistoryGap>}
      ListFooterComponent={<View style={{height: insets.bottom}} />}
    />
  );
};
