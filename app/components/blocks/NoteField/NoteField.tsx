import type {FC} from 'react';
import {TextField} from '@/components/blocks/TextField/TextField';

export const NoteField: FC<{value: string; onChange: (note: string) => void; error?: string}> = ({value, onChange, error}) => (
  <TextField multiline label="Note" value={value} onChangeText={onChange} error={error} />
);
