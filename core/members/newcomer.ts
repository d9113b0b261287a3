import type {Account} from './memberSchemas';

/** What a member is called until they give a name. */
export const DEFAULT_NAME = 'Member';

export const givenNameOf = ({displayName}: Pick<Account, 'displayName'>): string => displayName === DEFAULT_NAME ? '' : displayName;

/** What a device knows of a member who has not been through onboarding. Accounts from before it existed have not either. */
export type Background = 'recording' | 'hasEntries' | 'blank' | 'unreachable' | 'loading';

type KnownHistory = {entries: readonly unknown[]; isComplete: boolean; status: string};

export function backgroundOf({entries, isComplete, status}: KnownHistory, isRecording: boolean): Background {
  if (entries.length > 0) return 'hasEntries';
  if (isRecording) return 'recording';
  if (isComplete) return 'blank';
  return status === 'failed' ? 'unreachable' : 'loading';
}
