import type {ProviderOffer} from '@journal/core/members/socialSignIn';
import Constants from 'expo-constants';
import {Platform} from 'react-native';

export type WayToAsk = ProviderOffer & {flow: 'appleSheet' | 'pkce' | 'relay'; clientId: string};

/** Undefined when the server has no client that this build can use. */
export function wayToAsk(offer: ProviderOffer): WayToAsk | undefined {
  const {provider, iosClientId, webClientId} = offer;
  if (Platform.OS === 'ios' && iosClientId) {
    if (provider === 'google') return {...offer, flow: 'pkce', clientId: iosClientId};
    if (Constants.expoConfig?.ios?.usesAppleSignIn) return {...offer, flow: 'appleSheet', clientId: iosClientId};
  }
  return webClientId ? {...offer, flow: 'relay', clientId: webClientId} : undefined;
}
