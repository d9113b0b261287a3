import type {FC} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {usePalette} from '@/hooks/usePalette';

export const Spinner: FC<{label: string}> = ({label}) => (
  <View className="grow items-center justify-center p-l">
    <ActivityIndicator accessible role="progressbar" aria-label={label} size="large" color={usePalette().link} />
  </View>
);
