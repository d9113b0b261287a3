import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {formatCount} from '@journal/core/format/formatCount';
import type {MuscleEffort} from '@journal/core/gym/gymProgress';
import type {FC} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {Typography} from '@/components/blocks/Typography/Typography';
import {ChartCard} from './ChartCard';

export const EffortChart: FC<{effort: MuscleEffort[]}> = ({effort}) => {
  const most = Math.max(...effort.map(({sets}) => sets));
  return (
    <ChartCard
      title="Sets per muscle group"
      figure={formatCount(effort.reduce((total, {sets}) => total + sets, 0), 'set')}
      spoken={effort.map(({muscleGroup, sets}) => `${muscleGroup}: ${sets}`).join('. ')}
    >
      {effort.map(({muscleGroup, sets}) => (
        <View key={muscleGroup} className="flex-row items-center gap-s">
          <Typography className="w-[28%]">{muscleGroup}</Typography>
          <View className="flex-1">
            <Svg width="100%" height={14}>
              <Rect width={`${100 * sets / most}%`} height="100%" rx={2} fill={ENTRY_KINDS.gym.color} />
            </Svg>
          </View>
          <Typography className="min-w-30 text-right text-muted">{sets}</Typography>
        </View>
      ))}
    </ChartCard>
  );
};
