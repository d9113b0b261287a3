import {ENTRY_KINDS, type EntryType} from '@journal/core/entries/entryKinds';
import type {FC} from 'react';
import {IconPin} from '@/components/blocks/IconPin/IconPin';

export const KindPin: FC<{type: EntryType}> = ({type}) => <IconPin icon={ENTRY_KINDS[type].icon} color={ENTRY_KINDS[type].color} />;
