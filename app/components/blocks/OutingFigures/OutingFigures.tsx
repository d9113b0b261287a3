import type {GpsSummary} from '@journal/core/entries/entrySchemas';
import {formatDistance} from '@journal/core/format/formatDistance';
import {formatDuration} from '@journal/core/format/formatDuration';
import type {FC} from 'react';
import {View} from 'react-native';
import {Figure} from '@/components/blocks/Figure/Figure';
import {useUnits} from '@/hooks/useUnits';

export const OutingFigures: FC<{outing: Pick<GpsSummary, 'distanceM' | 'durationSec'>}> = ({outing}) => (
  <View className="flex-row flex-wrap gap-x-xl">
    <Figure label="Distance" value={formatDistance(outing.distanceM, useUnits())} />
    <Figure label="Time" value={formatDuration(outing.durationSec)} />
  </View>
);
