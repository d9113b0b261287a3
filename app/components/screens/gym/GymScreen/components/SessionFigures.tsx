import {formatDuration} from '@journal/core/format/formatDuration';
import {totalRepsOf} from '@journal/core/gym/groupByExercise';
import type {FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Figure} from '@/components/blocks/Figure/Figure';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useElapsedSec} from '@/hooks/useElapsedSec';
import type {LiveSession} from '@/utils/Recorder/types/LiveSession';

export const SessionFigures: FC<{session: LiveSession}> = ({session}) => (
  <Card>
    <View className="flex-row flex-wrap">
      <View className="w-[44%]"><Figure label="Time" value={formatDuration(useElapsedSec(session))} /></View>
      <View className="grow"><Figure label="Sets" value={String(session.sets.length)} /></View>
      <View className="grow"><Figure label="Total reps" value={String(totalRepsOf(session.sets))} /></View>
    </View>
    {session.state !== 'running' && <Typography variant="caption">The clock stopped while you were away. Your next set starts it again.</Typography>}
  </Card>
);
