import type {Provider, ProviderOffer} from '@journal/core/members/socialSignIn';
import type {Settings} from '../settings';

type Addresses = Pick<ProviderOffer, 'authorizationEndpoint' | 'tokenEndpoint'> & {issuers: string[]; keysUrl: string};

export type ProviderSetup = {offer: ProviderOffer} & Pick<Addresses, 'issuers' | 'keysUrl'>;

const ADDRESSES: Record<Provider, Addresses> = {
  apple: {
    issuers: ['https://appleid.apple.com'],
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    tokenEndpoint: 'https://appleid.apple.com/auth/token',
    keysUrl: 'https://appleid.apple.com/auth/keys',
  },
  google: {
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
    keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  },
};

const addressesAt = (issuer: string): Addresses =>
  ({issuers: [issuer], authorizationEndpoint: `${issuer}/authorize`, tokenEndpoint: `${issuer}/token`, keysUrl: `${issuer}/jwks`});

/** The providers that have a client id. */
export function providersOf(settings: Partial<Settings>): ProviderSetup[] {
  const clients = [
    {provider: 'apple', webClientId: settings.APPLE_WEB_CLIENT_ID, iosClientId: settings.APPLE_IOS_CLIENT_ID},
    {provider: 'google', webClientId: settings.GOOGLE_WEB_CLIENT_ID, iosClientId: settings.GOOGLE_IOS_CLIENT_ID},
  ] as const;
  return clients.filter(({webClientId, iosClientId}) => webClientId ?? iosClientId).map((client) => {
    const {issuers, keysUrl, ...endpoints} = settings.SOCIAL_ISSUER ? addressesAt(settings.SOCIAL_ISSUER) : ADDRESSES[client.provider];
    return {offer: {...client, ...endpoints}, issuers, keysUrl};
  });
}
