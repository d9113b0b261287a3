import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/blocks/IconButton/IconButton';

/** A browser has no pull to refresh, and neither has a screen reader. */
export const FeedActions: FC<{isRefreshing: boolean; onRefresh: () => void}> = ({isRefreshing, onRefresh}) => {
  const navigation = useNavigation();
  return (
    <View className="mr-xs flex-row">
      <IconButton icon="refresh" label="Refresh" disabled={isRefreshing} onPress={onRefresh} />
      <IconButton icon="account-search-outline" label="Find people" onPress={() => navigation.navigate('FindPeople')} />
    </View>
  );
};
