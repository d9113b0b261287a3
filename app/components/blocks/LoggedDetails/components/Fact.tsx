import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {Typography} from '@/components/blocks/Typography/Typography';

export const Fact: FC<{label: string; children: ReactNode}> = ({label, children}) => (
  <View className="flex-row items-center justify-between gap-m">
    <Typography className="text-muted">{label}</Typography>
    {typeof children === 'string' ? <Typography className="shrink text-right">{children}</Typography> : children}
  </View>
);
