import type {FC} from 'react';
import {View, type ViewProps} from 'react-native';
import {classNames} from '@/utils/classNames';

export const Card: FC<ViewProps> = ({className, ...rest}) => (
  <View {...rest} className={classNames('gap-s rounded-card bg-card p-m shadow-card', className)} />
);
