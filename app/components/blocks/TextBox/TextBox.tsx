import type {ComponentPropsWithRef, FC} from 'react';
import {TextInput} from 'react-native';
import {usePalette} from '@/hooks/usePalette';
import {classNames} from '@/utils/classNames';

export type TextBoxProps = ComponentPropsWithRef<typeof TextInput> & {label: string};

/** A bare input; `label` is only spoken. */
export const TextBox: FC<TextBoxProps> = ({label, className, ...rest}) => (
  <TextInput
    aria-label={label}
    placeholderTextColor={usePalette().muted}
    textAlignVertical={rest.multiline ? 'top' : 'center'}
    {...rest}
    className={classNames('min-h-touch min-w-0 rounded-control bg-well p-s text-body text-ink', rest.multiline && 'min-h-88', className)}
  />
);
