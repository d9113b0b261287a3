import type {FC} from 'react';
import {TextField} from '@/components/blocks/TextField/TextField';

type NameFieldProps = {value: string; error?: string; onChange: (name: string) => void; onSubmit: () => void};

export const NameField: FC<NameFieldProps> = ({onChange, onSubmit, ...input}) => (
  <TextField
    {...input}
    isStacked
    label="Display name"
    autoComplete="name"
    autoCapitalize="words"
    autoCorrect={false}
    enterKeyHint="done"
    onChangeText={onChange}
    onSubmitEditing={() => onSubmit()}
  />
);
