import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {formatCount} from '@journal/core/format/formatCount';
import {formatDistance} from '@journal/core/format/formatDistance';
import {formatDuration} from '@journal/core/format/formatDuration';
import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {KindBadge} from '@/components/blocks/KindBadge/KindBadge';
import {Pulse} from '@/components/blocks/Pulse/Pulse';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useElapsedSec} from '@/hooks/useElapsedSec';
import {useLiveSession} from '@/hooks/useLiveSession';
import {useUnits} from '@/hooks/useUnits';

export const LiveBar: FC = () => {
  const navigation = useNavigation();
  const session = useLiveSession();
  const time = formatDuration(useElapsedSec(session));
  const units = useUnits();
  if (!session) return null;

  const {type, state} = session;
  const {label, noun} = ENTRY_KINDS[type];
  const status = state === 'running' ? 'In progress' : 'Paused';
  const amount = type === 'gym' ? formatCount(session.sets.length, 'set') : formatDistance(session.distanceM, units);
  return (
    <View className="border-t border-line bg-card">
      <Tappable
        aria-label={`Return to your ${noun}. ${status}, ${time}, ${amount}`}
        onPress={() => type === 'gym' ? navigation.navigate('Gym') : navigation.navigate('Tracking', {type})}
        className="min-h-56 w-full max-w-column flex-row items-center gap-s self-center py-xs pr-s pl-m"
      >
        <Pulse isActive={state === 'running'}><KindBadge type={type} /></Pulse>
        <View className="flex-1">
          <View className="flex-row flex-wrap gap-x-s">
            <Typography variant="caption" className="font-semibold text-ink">{label}</Typography>
            <Typography variant="caption">{status}</Typography>
          </View>
          <View className="flex-row flex-wrap gap-x-l">
            <Typography variant="figure" maxFontSizeMultiplier={1.2}>{time}</Typography>
            <Typography variant="figure" maxFontSizeMultiplier={1.2}>{amount}</Typography>
          </View>
        </View>
        <Icon name="chevron-right" tone="muted" />
      </Tappable>
    </View>
  );
};
