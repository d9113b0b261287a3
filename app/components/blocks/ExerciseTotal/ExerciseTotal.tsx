import {formatCount} from '@journal/core/format/formatCount';
import {totalRepsOf} from '@journal/core/gym/groupByExercise';
import type {GymSet} from '@journal/core/gym/gymSchemas';
import type {FC} from 'react';
import {View} from 'react-native';
import {Typography} from '@/components/blocks/Typography/Typography';

export const ExerciseTotal: FC<{name: string; sets: GymSet[]}> = ({name, sets}) => (
  <View className="flex-row justify-between gap-m">
    <Typography role="heading" className="shrink font-bold">{name}</Typography>
    <Typography className="shrink-0 font-semibold">{formatCount(totalRepsOf(sets), 'rep')}</Typography>
  </View>
);
