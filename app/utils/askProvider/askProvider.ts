import {PROVIDER_NAMES, type SocialProof} from '@journal/core/members/socialSignIn';
import {CryptoDigestAlgorithm, digestStringAsync, randomUUID} from 'expo-crypto';
import {askAppleSheet} from './utils/askAppleSheet';
import {askThroughRelay, askWithPkce} from './utils/askInBrowser';
import type {WayToAsk} from './wayToAsk';

const FLOWS = {appleSheet: askAppleSheet, pkce: askWithPkce, relay: askThroughRelay};

/** Resolves null when the member cancels. The provider sees only the secret's hash, so a token caught on its way back is useless. */
export async function askProvider(way: WayToAsk, relayUrl: string): Promise<SocialProof | null> {
  const secret = randomUUID() + randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, secret);
  try {
    const answer = await FLOWS[way.flow]({...way, nonce, relayUrl});
    return answer && {...answer, provider: way.provider, secret};
  } catch (error) {
    const {code} = error as {code?: string};
    if (code === 'ERR_WEB_BROWSER_BLOCKED') throw new Error('Your browser blocked the sign-in window. Allow pop-ups for this site and try again.');
    throw new Error(`Couldn't sign in with ${PROVIDER_NAMES[way.provider]}${code ? ` (${code})` : ''}. Try again.`, {cause: error});
  }
}
