import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {formatCount} from '@journal/core/format/formatCount';
import type {WeekCount} from '@journal/core/gym/gymProgress';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {FC} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {Typography} from '@/components/blocks/Typography/Typography';
import {usePalette} from '@/hooks/usePalette';
import {ChartCard} from './ChartCard';

const TALLEST_BAR = 90;
const EMPTY_BAR = 3;

export const WeeklyChart: FC<{weeks: WeekCount[]}> = ({weeks}) => {
  const palette = usePalette();
  const most = Math.max(1, ...weeks.map(({sessions}) => sessions));
  const mondays = weeks.map(({week}) => format(parseISO(week), 'd MMM'));
  return (
    <ChartCard
      title="Sessions a week"
      figure={formatCount(weeks.reduce((total, {sessions}) => total + sessions, 0), 'session')}
      spoken={weeks.map(({sessions}, index) => `Week of ${mondays[index]}: ${sessions}`).join('. ')}
      span={[mondays[0] ?? '', 'This week']}
    >
      <View className="flex-row items-end gap-xs">
        {weeks.map(({week, sessions}) => (
          <View key={week} className="flex-1 gap-2">
            <Typography variant="caption" className="text-center">{sessions}</Typography>
            <Svg width="100%" height={Math.max(EMPTY_BAR, TALLEST_BAR * sessions / most)}>
              <Rect width="100%" height="100%" rx={2} fill={sessions ? ENTRY_KINDS.gym.color : palette.line} />
            </Svg>
          </View>
        ))}
      </View>
    </ChartCard>
  );
};
