import type {HistoryEntry} from '@journal/core/history/historyView';
import {useQuery} from '@tanstack/react-query';
import type {FC} from 'react';
import {View} from 'react-native';
import {ReactionBar} from '@/components/blocks/ReactionBar/ReactionBar';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {getReactionsOptions} from '@/openapi-client/@tanstack/react-query.gen';

/** The reactions to one's own entry, which only the server has. Until it has the entry too, there is nothing to ask for. */
export const ReceivedReactions: FC<{entry: HistoryEntry}> = ({entry: {id, sync}}) => {
  const {data, isError, refetch} = useQuery({...getReactionsOptions({path: {id}}), enabled: !sync, gcTime: 0});
  if (data) return <ReactionBar entryId={id} reactions={data} />;
  if (isError) return <TextButton label="Couldn't load the reactions — Retry" onPress={refetch} />;
  return !sync && <View className="-mb-xs h-touch" />;
};
