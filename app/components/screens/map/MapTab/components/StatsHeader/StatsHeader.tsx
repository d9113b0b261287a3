import {formatCount} from '@journal/core/format/formatCount';
import {formatDistance} from '@journal/core/format/formatDistance';
import {sumTotals} from '@journal/core/stats/totalsByKind';
import type {FC} from 'react';
import {ScrollView, View} from 'react-native';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useUnits} from '@/hooks/useUnits';
import {classNames} from '@/utils/classNames';
import {FLOATING} from '../../utils/floating';
import type {KindFilter} from '../../utils/useKindFilter';
import {KindChip} from '../KindChip/KindChip';

export const StatsHeader: FC<{filter: KindFilter; onList?: () => void}> = ({filter: {totals, kinds, toggle}, onList}) => {
  const units = useUnits();
  const {count, distanceM} = sumTotals(totals.filter(({type}) => kinds?.has(type) ?? true));
  return (
    <View className={classNames(FLOATING, 'max-w-full self-start rounded-card')}>
      <View className="min-h-touch flex-row items-center justify-between gap-l px-m">
        <Typography role="heading" aria-live="polite" className="shrink font-figure text-heading">
          {formatCount(count, 'activity', 'activities')}
          {distanceM > 0 && <Typography className="font-figure text-heading text-muted"> · {formatDistance(distanceM, units)}</Typography>}
        </Typography>
        {onList && <TextButton icon="format-list-bulleted" label="List" onPress={onList} />}
      </View>
      {count > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mt-xs" contentContainerClassName="gap-xs px-s pb-xs">
          {totals.map((kind) => (
            <KindChip key={kind.type} kind={kind} isPicked={kinds?.has(kind.type) ?? false} onPress={() => toggle(kind.type)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
};
