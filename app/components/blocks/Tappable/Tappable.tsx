import type {ComponentPropsWithRef, FC} from 'react';
import {Pressable} from 'react-native';
import {classNames} from '@/utils/classNames';
import {pressOnSpace} from './utils/pressOnSpace';

/** The base of every control: a role, a thumb-sized target, and a sign that it is pressed. */
export const Tappable: FC<ComponentPropsWithRef<typeof Pressable>> = ({className, ...rest}) => (
  <Pressable
    role="button"
    {...pressOnSpace(rest)}
    {...rest}
    className={classNames('min-h-touch min-w-touch justify-center active:opacity-60', rest.disabled && 'opacity-50', className)}
  />
);
