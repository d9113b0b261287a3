import {z} from 'zod';

export const PROVIDER_NAMES = {apple: 'Apple', google: 'Google'} as const;

/** Where providers post their answer, under `/api`, and where the server sends a phone's answer on to. */
export const RELAY_PATH = '/auth/social/return';
export const APP_RETURN_URL = 'activitytracking://signed-in';

/** Starts the `state` of a sign-in that the web app began. */
export const WEB_STATE_PREFIX = 'web.';

const providerSchema = z.enum(['apple', 'google'], 'The provider must be apple or google');

/** What the app needs to ask a provider. The web client also serves Android. */
export const providerOfferSchema = z.object({
  provider: providerSchema,
  authorizationEndpoint: z.string(),
  tokenEndpoint: z.string(),
  webClientId: z.string().optional(),
  iosClientId: z.string().optional(),
});

export const socialProofSchema = z.object({
  provider: providerSchema,
  idToken: z.string('The ID token is missing').min(1, 'The ID token is missing'),
  secret: z.string('The secret is missing').min(32, 'The secret needs at least 32 characters')
    .describe("The token's nonce is the SHA-256 of this, in hex"),
  name: z.string('A name must be text').optional().describe('Apple gives the name beside the token, and only once'),
});

export type Provider = z.infer<typeof providerSchema>;
export type ProviderOffer = z.infer<typeof providerOfferSchema>;
export type SocialProof = z.infer<typeof socialProofSchema>;
