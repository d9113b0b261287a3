import {APP_RETURN_URL, WEB_STATE_PREFIX} from '@journal/core/members/socialSignIn';
import {AuthRequest, type AuthRequestConfig, exchangeCodeAsync, Prompt} from 'expo-auth-session';
import {randomUUID} from 'expo-crypto';
import {openAuthSessionAsync} from 'expo-web-browser';
import {Platform} from 'react-native';
import {z} from 'zod';
import type {ProviderAnswer} from '../types/ProviderAnswer';
import type {WayToAsk} from '../wayToAsk';

type Question = WayToAsk & {nonce: string; relayUrl: string};

const REQUESTS = {
  apple: {scopes: ['name', 'email'], responseType: 'code id_token'},
  google: {scopes: ['openid', 'profile', 'email'], responseType: 'id_token', prompt: Prompt.SelectAccount},
} satisfies Record<string, Partial<AuthRequestConfig>>;

const CANCELS = ['access_denied', 'user_cancelled_authorize'];

const appleUserSchema = z.object({name: z.object({firstName: z.string(), lastName: z.string()}).partial().optional()});

/** `request.promptAsync` would wait for the redirect URI, and the relay sends the browser on from there. */
async function answerInBrowser(request: AuthRequest, question: Question, returnUrl: string): Promise<Record<string, string> | null> {
  // Apple wants the spaces between scopes as %20.
  const url = (await request.makeAuthUrlAsync(question)).replaceAll('+', '%20');
  const visit = await openAuthSessionAsync(url, returnUrl);
  if (visit.type !== 'success') return null;
  const result = request.parseReturnUrl(visit.url);
  if (result.type === 'success') return result.params;
  if (result.type === 'error' && !CANCELS.includes(result.error!.code)) throw result.error;
  return null;
}

/** Google on iOS, where the redirect's scheme is the client id reversed. */
export async function askWithPkce(question: Question): Promise<ProviderAnswer> {
  const {clientId, nonce} = question;
  const redirectUri = `${clientId.split('.').reverse().join('.')}:/oauthredirect`;
  const request = new AuthRequest({...REQUESTS.google, responseType: 'code', clientId, redirectUri, extraParams: {nonce}});
  const answer = await answerInBrowser(request, question, redirectUri);
  if (!answer) return null;
  const exchange = {clientId, redirectUri, code: answer.code!, extraParams: {code_verifier: request.codeVerifier!}};
  return {idToken: (await exchangeCodeAsync(exchange, question)).idToken!};
}

/** The provider posts the ID token to our server, which hands it back to the app. */
export async function askThroughRelay(question: Question): Promise<ProviderAnswer> {
  const {provider, clientId, nonce, relayUrl} = question;
  const request = new AuthRequest({
    ...REQUESTS[provider],
    clientId,
    redirectUri: relayUrl,
    usePKCE: false,
    state: (Platform.OS === 'web' ? WEB_STATE_PREFIX : '') + randomUUID(),
    extraParams: {nonce, response_mode: 'form_post'},
  });
  const answer = await answerInBrowser(request, question, APP_RETURN_URL);
  if (!answer) return null;
  const {name} = appleUserSchema.parse(JSON.parse(answer.user ?? '{}'));
  return {idToken: answer.id_token!, name: name && [name.firstName, name.lastName].join(' ')};
}
