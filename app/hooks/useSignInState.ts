import {useAtomValue} from 'jotai';
import type {SignInState} from '@/utils/Gatekeeper/Gatekeeper';
import {useAppServices} from './useAppServices';

/** After a 401 it is 'expired': the member, their data and any recording stay. */
export const useSignInState = (): SignInState => useAtomValue(useAppServices().membership.stateAtom);
