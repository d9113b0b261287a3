import type {FC} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {DISC, ICON_SIZE, type IconPinProps, SHADOW} from './iconPinLook';

/** A marker's face: a white icon on a coloured disc. */
export const IconPin: FC<IconPinProps> = ({icon, color}) => (
  <View className={DISC} style={{backgroundColor: color, boxShadow: SHADOW}}>
    <Icon name={icon} size={ICON_SIZE} tone="white" />
  </View>
);
