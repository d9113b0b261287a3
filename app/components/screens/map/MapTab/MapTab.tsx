import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {type FC, useCallback, useEffect} from 'react';
import {View} from 'react-native';
import {AddButton} from '@/components/blocks/AddButton/AddButton';
import {prepareMap} from '@/components/blocks/MapSurface/utils/prepareMap';
import {Spinner} from '@/components/blocks/Spinner/Spinner';
import {useHistory} from '@/hooks/useHistory';
import type {TabParams} from '@/types/navigation';
import {HistoryMap} from './components/HistoryMap/HistoryMap';
import {LoadFailure} from './components/LoadFailure/LoadFailure';
import {useLastCamera} from './utils/useLastCamera';

/** The map and its stats show a whole history or none. */
export const MapTab: FC<BottomTabScreenProps<TabParams, 'Map'>> = ({navigation, route}) => {
  const {isComplete, status} = useHistory();
  const lastCamera = useLastCamera();
  const forgetReveal = useCallback(() => navigation.setParams({reveal: undefined}), [navigation]);
  useEffect(prepareMap, []);

  return (
    <View className="flex-1 bg-page">
      {isComplete && lastCamera !== undefined && <HistoryMap lastCamera={lastCamera} reveal={route.params?.reveal} onRevealed={forgetReveal} />}
      {!isComplete && (
        <View className="flex-1 items-center justify-center p-m">
          {status === 'failed' ? <LoadFailure /> : <Spinner label="Loading your routes" />}
        </View>
      )}
      <View className="absolute right-m bottom-m"><AddButton /></View>
    </View>
  );
};
