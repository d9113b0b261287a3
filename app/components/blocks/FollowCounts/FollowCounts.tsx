import {formatCount} from '@journal/core/format/formatCount';
import type {FC} from 'react';
import {View} from 'react-native';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useProfile} from '@/hooks/useProfile';

/** A dash stands for each count until the server has answered: a zero could be wrong. */
export const FollowCounts: FC<{memberId: string}> = ({memberId}) => {
  const {data: profile} = useProfile(memberId);
  return (
    <View className="flex-row flex-wrap gap-x-s">
      <Typography variant="caption">{profile ? formatCount(profile.followerCount, 'follower') : '– followers'}</Typography>
      <Typography variant="caption">{profile ? formatCount(profile.followingCount, 'following', 'following') : '– following'}</Typography>
    </View>
  );
};
