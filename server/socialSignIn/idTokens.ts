import {createHash} from 'node:crypto';
import {PROVIDER_NAMES, type Provider, type SocialProof} from '@journal/core/members/socialSignIn';
import type {FastifyBaseLogger} from 'fastify';
import {createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey} from 'jose';
import {z} from 'zod';
import {InvalidFields, Refusal} from '../http/refusals';
import {loggable} from '../http/replyWithError';
import type {ProviderSetup} from './providers';

const CLOCK_TOLERANCE_SEC = 60;

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  name: z.string().optional().catch(undefined),
  email: z.string().optional().catch(undefined),
});

export type Identity = z.infer<typeof claimsSchema> & {provider: Provider};

/** Not a 401, which tells the app that its session has ended. */
export const refusedToken = (why: string): InvalidFields => new InvalidFields({idToken: `This sign-in ${why}. Try again.`});

function faultOf(error: errors.JOSEError, provider: Provider): string {
  if (error instanceof errors.JWTExpired) return 'has expired';
  if (error instanceof errors.JWTClaimValidationFailed && error.claim === 'aud') return 'was meant for another app';
  return `did not come from ${PROVIDER_NAMES[provider]}`;
}

/** Fetched at the first sign-in and cached. Keys that cannot be fetched are our fault, not the token's. */
function keysOf({offer, keysUrl}: ProviderSetup, log: FastifyBaseLogger): JWTVerifyGetKey {
  const findKey = createRemoteJWKSet(new URL(keysUrl));
  return (header, token) => findKey(header, token).catch((error) => {
    if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
    log.error(loggable(error), `could not fetch ${keysUrl}`);
    throw new Refusal(503, `${PROVIDER_NAMES[offer.provider]} does not answer. Try again in a moment.`);
  });
}

/** Checks signature, issuer, audience, expiry, and that the caller holds the secret behind the nonce. */
export function createTokenCheck(setups: ProviderSetup[], log: FastifyBaseLogger): (proof: SocialProof) => Promise<Identity> {
  const known = new Map(setups.map((setup) => [setup.offer.provider, {...setup, keys: keysOf(setup, log)}]));

  return async ({provider, idToken, secret, name}) => {
    const setup = known.get(provider);
    if (!setup) throw new InvalidFields({provider: `This server does not offer sign-in with ${PROVIDER_NAMES[provider]}`});
    const {payload} = await jwtVerify(idToken, setup.keys, {
      algorithms: ['RS256'],
      issuer: setup.issuers,
      audience: [setup.offer.webClientId, setup.offer.iosClientId].filter((id) => id !== undefined),
      requiredClaims: ['sub', 'exp'],
      clockTolerance: CLOCK_TOLERANCE_SEC,
    }).catch((error) => Promise.reject(error instanceof errors.JOSEError ? refusedToken(faultOf(error, provider)) : error));
    const claims = claimsSchema.safeParse(payload).data;
    if (claims?.nonce !== createHash('sha256').update(secret).digest('hex')) throw refusedToken('was started somewhere else');
    return {...claims, provider, name: claims.name ?? name};
  };
}
