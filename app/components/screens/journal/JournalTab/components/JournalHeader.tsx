import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {FollowCounts} from '@/components/blocks/FollowCounts/FollowCounts';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Pulse} from '@/components/blocks/Pulse/Pulse';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useAccount} from '@/hooks/useAccount';

export const JournalHeader: FC<{pulsesCounts: boolean}> = ({pulsesCounts}) => {
  const navigation = useNavigation();
  const account = useAccount();
  const insets = useSafeAreaInsets();
  return (
    <View className="border-b border-line bg-card" style={{paddingTop: insets.top}}>
      <View className="min-h-63 w-full max-w-column flex-row items-center justify-between self-center py-xs pr-xs pl-m">
        <Tappable
          aria-label={`${account.displayName}, your profile`}
          onPress={() => navigation.navigate('Profile', {id: account.id})}
          className="shrink flex-row items-center gap-s"
        >
          <Avatar member={account} size={44} />
          <View className="shrink items-start">
            <Typography numberOfLines={1} maxFontSizeMultiplier={1.6} variant="heading" className="max-w-full">{account.displayName}</Typography>
            <Pulse isActive={pulsesCounts}>
              <FollowCounts memberId={account.id} />
              {pulsesCounts && <View testID="counts-mark" className="absolute -bottom-4 h-3 w-full rounded-full bg-accent" />}
            </Pulse>
          </View>
        </Tappable>
        <IconButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
      </View>
    </View>
  );
};
