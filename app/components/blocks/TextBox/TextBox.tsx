import type {ComponentPropsWithRef, FC} from 'react';
import {Platform, TextInput} from 'react-native';
import {usePalette} from '@/hooks/usePalette';
import {classNames} from '@/utils/classNames';

export type TextBoxProps = ComponentPropsWithRef<typeof TextInput> & {
  label: string;
  /** Enter submits the form in a browser. A phone's key only puts the keyboard away, to show the rest of the form. */
  onEnter?: () => void;
};

/** A bare input; `label` is only spoken. */
export const TextBox: FC<TextBoxProps> = ({label, onEnter, className, ...rest}) => (
  <TextInput
    aria-label={label}
    placeholderTextColor={usePalette().muted}
    textAlignVertical={rest.multiline ? 'top' : 'center'}
    {...onEnter && Platform.OS === 'web' && {blurOnSubmit: false, onSubmitEditing: () => onEnter()}}
    {...rest}
    className={classNames('min-h-touch min-w-0 rounded-control bg-well p-s text-body text-ink', rest.multiline && 'min-h-88', className)}
  />
);
