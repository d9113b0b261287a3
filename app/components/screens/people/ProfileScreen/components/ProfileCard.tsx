import type {Profile} from '@journal/core/people/peopleSchemas';
import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Card} from '@/components/blocks/Card/Card';
import {FollowCounts} from '@/components/blocks/FollowCounts/FollowCounts';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useAccount} from '@/hooks/useAccount';
import {FollowControl} from './FollowControl';

const STILL_LOADING = {displayName: '', photoUrl: null};

export const ProfileCard: FC<{id: string; profile: Profile | undefined}> = ({id, profile}) => {
  const navigation = useNavigation();
  const account = useAccount();
  const isOwn = account.id === id;
  const member = isOwn ? account : profile;
  return (
    <Card className="gap-m">
      <View className="flex-row items-center gap-m">
        <Avatar member={member ?? STILL_LOADING} size={72} />
        <View className="flex-1 items-start gap-xs">
          {member
            ? <Typography role="heading" variant="heading" className="max-w-full overflow-hidden">{member.displayName}</Typography>
            : <View className="h-20 w-120 rounded-control bg-well" />}
          <FollowCounts memberId={id} />
        </View>
      </View>
      {isOwn ? (
        <View className="-mb-s flex-row items-center gap-m border-t border-line pt-xs">
          <Typography variant="caption" className="flex-1">This is what others see.</Typography>
          <TextButton icon="account-search-outline" label="Find people" onPress={() => navigation.navigate('FindPeople')} />
        </View>
      ) : profile ? <FollowControl person={profile} /> : <View className="h-48 rounded-control bg-well" />}
    </Card>
  );
};
