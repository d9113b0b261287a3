import {useAtomValue} from 'jotai';
import type {HistoryView} from '@/utils/History/History';
import {useAppServices} from './useAppServices';

/** The member's whole history, pending changes included. Whatever has not changed keeps its identity. */
export const useHistory = (): HistoryView => useAtomValue(useAppServices().history.viewAtom);
