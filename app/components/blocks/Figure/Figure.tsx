import type {FC} from 'react';
import {View} from 'react-native';
import {Typography} from '@/components/blocks/Typography/Typography';

export const Figure: FC<{label: string; value: string}> = ({label, value}) => (
  <View accessible>
    <Typography variant="figure">{value}</Typography>
    <Typography variant="caption">{label}</Typography>
  </View>
);
