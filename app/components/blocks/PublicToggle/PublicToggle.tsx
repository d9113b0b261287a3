import {type EntryType, isGpsType} from '@journal/core/entries/entryKinds';
import type {FC} from 'react';
import {ToggleRow} from '@/components/blocks/ToggleRow/ToggleRow';

export const PublicToggle: FC<{type: EntryType; isOn: boolean; onChange: (isOn: boolean) => void}> = ({type, isOn, onChange}) => (
  <ToggleRow
    label="Public"
    hint={isGpsType(type) ? 'Other members see it, without anything within 200 m of its start or end.' : 'Other members see it.'}
    isOn={isOn}
    onChange={onChange}
  />
);
