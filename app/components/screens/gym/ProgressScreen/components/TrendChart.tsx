import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {formatDay} from '@journal/core/format/formatInstant';
import {formatWeight} from '@journal/core/gym/formatWeight';
import type {ExerciseTrend} from '@journal/core/gym/gymProgress';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line, Polyline} from 'react-native-svg';
import {Typography} from '@/components/blocks/Typography/Typography';
import {usePalette} from '@/hooks/usePalette';
import {plotTrend} from '../utils/plotTrend';
import {ChartCard} from './ChartCard';

const HEIGHT = 100;
const MARGIN = 8;
const SPOKEN_SESSIONS = 12;
// Past this many the dots would run together, so only the latest has one.
const MOST_DOTS = 30;

export const TrendChart: FC<{trend: ExerciseTrend}> = ({trend: {name, sessions}}) => {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const {points, lightestKg, heaviestKg} = plotTrend(sessions, {width, height: HEIGHT, margin: MARGIN});
  const [first, latest] = [sessions[0], sessions[sessions.length - 1]];
  if (!first || !latest) return null;

  const recent = sessions.slice(-SPOKEN_SESSIONS).reverse().map((each) => `${formatDay(each.startedAt)}: ${formatWeight(each.heaviestKg)}`);
  const isLevel = lightestKg === heaviestKg;
  return (
    <ChartCard
      title={name}
      figure={`Latest: ${formatWeight(latest.heaviestKg)}`}
      spoken={[`Best: ${formatWeight(heaviestKg)}`, ...recent].join('. ')}
      span={[first === latest ? '' : formatDay(first.startedAt), formatDay(latest.startedAt)]}
    >
      <View className="flex-row gap-xs">
        <View className="flex-1" style={{height: HEIGHT}} onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && (
            <Svg width={width} height={HEIGHT}>
              {(isLevel ? [HEIGHT / 2] : [MARGIN, HEIGHT - MARGIN]).map((y) => <Line key={y} x2={width} y1={y} y2={y} stroke={palette.line} />)}
              <Polyline points={points.join(' ')} fill="none" stroke={ENTRY_KINDS.gym.color} strokeWidth={2} strokeLinejoin="round" />
              {points.slice(points.length > MOST_DOTS ? -1 : 0).map(([x, y], index) => (
                <Circle key={index} cx={x} cy={y} r={3.5} fill={ENTRY_KINDS.gym.color} />
              ))}
            </Svg>
          )}
        </View>
        <View className={isLevel ? 'justify-center' : 'justify-between'}>
          {[...new Set([heaviestKg, lightestKg])].map((kg) => <Typography key={kg} variant="caption" className="text-right">{kg} kg</Typography>)}
        </View>
      </View>
    </ChartCard>
  );
};
