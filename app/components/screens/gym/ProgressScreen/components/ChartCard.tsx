import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Typography} from '@/components/blocks/Typography/Typography';

type ChartCardProps = PropsWithChildren<{
  title: string;
  figure: string;
  /** The chart's values in words, for a screen reader. */
  spoken: string;
  /** The ends of its time axis. */
  span?: [string, string];
}>;

export const ChartCard: FC<ChartCardProps> = ({title, figure, spoken, span, children}) => (
  <Card>
    <View className="flex-row justify-between gap-m">
      <Typography role="heading" className="shrink font-bold">{title}</Typography>
      <Typography className="text-muted">{figure}</Typography>
    </View>
    <View accessible role="img" aria-label={`${title}. ${spoken}`} className="gap-xs">
      {children}
      {span && (
        <View className="flex-row justify-between">{span.map((end, index) => <Typography key={index} variant="caption">{end}</Typography>)}</View>
      )}
    </View>
  </Card>
);
