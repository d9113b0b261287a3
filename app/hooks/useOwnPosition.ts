import type {Position} from '@journal/core/geo/position';
import {useAtomValue} from 'jotai';
import {useAppServices} from './useAppServices';

/** Null until the member has allowed location and a fix has come. Never prompts. */
export const useOwnPosition = (): Position | null => useAtomValue(useAppServices().locator.positionAtom);
