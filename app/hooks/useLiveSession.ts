import {useAtomValue} from 'jotai';
import type {LiveSession} from '@/utils/Recorder/types/LiveSession';
import {useAppServices} from './useAppServices';

/** It changes with every fix, so call it from the small component that shows it. */
export const useLiveSession = (): LiveSession | null => useAtomValue(useAppServices().recorder.sessionAtom);
