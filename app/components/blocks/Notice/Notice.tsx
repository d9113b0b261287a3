import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Typography} from '@/components/blocks/Typography/Typography';

/** An empty or failed state; its children are the way on. */
export const Notice: FC<PropsWithChildren<{icon: IconName; title: string; message?: string}>> = ({icon, title, message, children}) => (
  <View className="items-center gap-s p-l">
    <Icon name={icon} size={40} tone="muted" />
    <Typography role="heading" variant="heading" className="text-center">{title}</Typography>
    {message !== undefined && <Typography className="text-center text-muted">{message}</Typography>}
    {children}
  </View>
);
