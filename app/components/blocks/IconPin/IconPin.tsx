import type {FC} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {DISC, ICON_SIZE, type IconFace, SHADOW} from './iconPinLook';

export const IconPin: FC<IconFace> = ({icon, color}) => (
  <View className={DISC} style={{backgroundColor: color, boxShadow: SHADOW}}>
    <Icon name={icon} size={ICON_SIZE} tone="white" />
  </View>
);
