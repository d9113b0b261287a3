import {formatCount} from '@journal/core/format/formatCount';
import {withThousands} from '@journal/core/format/formatDistance';
import {useQuery} from '@tanstack/react-query';
import type {FC} from 'react';
import {View} from 'react-native';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {getRankOptions} from '@/openapi-client/@tanstack/react-query.gen';
import {isMissing} from '@/utils/ApiGateway/isMissing';

export const RankLine: FC<{cityId: number | undefined}> = ({cityId}) => {
  const {data, error, refetch} = useQuery({...getRankOptions({query: {cityId}}), enabled: cityId !== undefined});

  if (cityId === undefined || isMissing(error)) {
    return <Typography className="text-muted">Choose your city to see your rank among its members.</Typography>;
  }
  if (data) {
    return (
      <Typography aria-live="polite" className="font-semibold">
        You are #{withThousands(data.rank)} of {formatCount(data.memberCount, 'member')} in {data.city}
      </Typography>
    );
  }
  if (!error) return <Typography className="text-muted">Counting members…</Typography>;
  return (
    <View className="flex-row items-center gap-s">
      <Typography role="alert" className="flex-1 text-muted">Couldn&apos;t load your rank</Typography>
      <TextButton label="Retry" onPress={refetch} />
    </View>
  );
};
