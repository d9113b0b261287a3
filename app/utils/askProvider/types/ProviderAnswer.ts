import type {SocialProof} from '@journal/core/members/socialSignIn';

/** Null when the member cancelled. */
export type ProviderAnswer = Pick<SocialProof, 'idToken' | 'name'> | null;
