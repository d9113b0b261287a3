import {useAtomValue} from 'jotai';
import type {SyncState} from '@journal/core/history/historyView';
import {useAppServices} from './useAppServices';

/** Present while the server has not taken a change to the settings. */
export const useAccountSync = (): SyncState | undefined => useAtomValue(useAppServices().membership.accountSyncAtom);
