import {type EntryType, isGpsType} from '@journal/core/entries/entryKinds';
import {formatDistance} from '@journal/core/format/formatDistance';
import {HIDDEN_RADIUS_M} from '@journal/core/people/hiddenZones';
import type {FC} from 'react';
import {ToggleRow} from '@/components/blocks/ToggleRow/ToggleRow';
import {useUnits} from '@/hooks/useUnits';

export const PublicToggle: FC<{type: EntryType; isOn: boolean; onChange: (isOn: boolean) => void}> = ({type, isOn, onChange}) => {
  const hidden = formatDistance(HIDDEN_RADIUS_M, useUnits());
  return (
    <ToggleRow
      label="Public"
      hint={isGpsType(type) ? `Other members see it, without anything within ${hidden} of its start or end.` : 'Other members see it.'}
      isOn={isOn}
      onChange={onChange}
    />
  );
};
