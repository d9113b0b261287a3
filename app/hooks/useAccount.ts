import type {Account} from '@journal/core/members/memberSchemas';
import {useAtomValue} from 'jotai';
import {useAppServices} from './useAppServices';

export function useAccount(): Account {
  const account = useAtomValue(useAppServices().membership.accountAtom);
  if (!account) throw new Error('useAccount is only for screens behind the sign-in.');
  return account;
}
