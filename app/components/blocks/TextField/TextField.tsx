import type {FC} from 'react';
import {FieldRow} from '@/components/blocks/FieldRow/FieldRow';
import {TextBox, type TextBoxProps} from '@/components/blocks/TextBox/TextBox';

type TextFieldProps = TextBoxProps & {hint?: string; error?: string; isStacked?: boolean};

export const TextField: FC<TextFieldProps> = ({hint, error, multiline, isStacked = multiline, ...input}) => (
  <FieldRow label={input.label} hint={hint} error={error} isStacked={isStacked}>
    <TextBox multiline={multiline} className={isStacked ? undefined : 'w-[55%]'} {...input} />
  </FieldRow>
);
