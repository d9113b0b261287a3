import {gymProgress, PROGRESS_WEEKS} from '@journal/core/gym/gymProgress';
import {type FC, useMemo} from 'react';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HistoryGap} from '@/components/blocks/HistoryGap/HistoryGap';
import {Notice} from '@/components/blocks/Notice/Notice';
import {Typography} from '@/components/blocks/Typography/Typography';
import {COLUMN, Page} from '@/components/blocks/Page/Page';
import {useHistory} from '@/hooks/useHistory';
import {useToday} from '@/hooks/useToday';
import {EffortChart} from './components/EffortChart';
import {TrendChart} from './components/TrendChart';
import {WeeklyChart} from './components/WeeklyChart';

export const ProgressScreen: FC = () => {
  const {entries, isComplete} = useHistory();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const {weeks, effort, trends} = useMemo(() => gymProgress(entries, today), [entries, today]);

  if (!isComplete || !trends.length) {
    return (
      <Page>
        <HistoryGap><Notice icon="dumbbell" title="No gym sets yet" message="Tap + in the Journal to log a gym session." /></HistoryGap>
      </Page>
    );
  }
  return (
    <FlatList
      data={trends}
      keyExtractor={({name}) => name}
      initialNumToRender={2}
      renderItem={({item}) => <TrendChart trend={item} />}
      contentContainerClassName={COLUMN}
      ListHeaderComponent={(
        <View className="gap-m">
          <Typography role="heading" variant="caption" className="px-m font-semibold">Last {PROGRESS_WEEKS} weeks</Typography>
          <WeeklyChart weeks={weeks} />
          {effort.length > 0 && <EffortChart effort={effort} />}
          <Typography role="heading" variant="caption" className="px-m font-semibold">Heaviest weight per session</Typography>
        </View>
      )}
      ListFooterComponent={<View style={{height: insets.bottom}} />}
    />
  );
};
