import type {FC} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';

/** Small enough to stay inside the marker, which Android crops to. */
const SHADOW = '0 1px 3px #00000059';

/** A marker's face: a white icon on a coloured disc. */
export const IconPin: FC<{icon: IconName; color: string}> = ({icon, color}) => (
  <View className="size-32 items-center justify-center rounded-full border-2 border-white" style={{backgroundColor: color, boxShadow: SHADOW}}>
    <Icon name={icon} size={18} tone="white" />
  </View>
);
