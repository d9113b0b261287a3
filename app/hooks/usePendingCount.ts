import {useAtomValue} from 'jotai';
import {useAppServices} from './useAppServices';

/** How many records have changes that are only on this device. */
export const usePendingCount = (): number => useAtomValue(useAppServices().outbox.pendingCountAtom);
