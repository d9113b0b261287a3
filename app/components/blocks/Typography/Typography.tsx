import type {FC} from 'react';
import {Text, type TextProps} from 'react-native';
import {classNames} from '@/utils/classNames';

const VARIANTS = {
  body: 'text-body text-ink',
  caption: 'text-caption text-muted',
  heading: 'text-heading font-bold text-ink',
  title: 'text-title font-bold text-ink',
  figure: 'text-title font-figure text-ink',
};

export const Typography: FC<TextProps & {variant?: keyof typeof VARIANTS}> = ({variant = 'body', className, style, ...rest}) => (
  <Text
    {...rest}
    className={classNames(VARIANTS[variant], className)}
    style={variant === 'figure' ? [{fontVariant: ['tabular-nums']}, style] : style}
  />
);
