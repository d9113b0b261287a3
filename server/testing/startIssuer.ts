import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {OAuth2Issuer, OAuth2Service} from 'oauth2-mock-server';

type Fields = Record<string, string>;

const inputsOf = (fields: Fields) => Object.entries(fields)
  .map(([name, value]) => `<input type="hidden" name="${name}" value="${value.replaceAll('&', '&amp;').replaceAll('"', '&quot;')}">`).join('');

const isApple = (asked: Fields) => asked.client_id!.startsWith('apple');

/** Apple's tokens never hold the name. */
const claimsOf = (asked: Fields) =>
  ({aud: asked.client_id, nonce: asked.nonce, sub: `id of ${asked.email}`, email: asked.email, ...!isApple(asked) && {name: asked.name}});

/**
 * Stands in for Google and Apple. Keys, signing and the PKCE exchange are oauth2-mock-server's; the page that asks who is
 * signing in, the posted answer, and `/id-token` for Apple's sheet are ours. `email` and `name` in the query skip the page.
 */
export async function startIssuer() {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  const sign = (claims: object) => issuer.buildToken({scopesOrTransform: (_header, payload) => Object.assign(payload, claims)});

  const askedByCode = new Map<string, Fields>();
  service.on('beforeAuthorizeRedirect', ({url}, request) => askedByCode.set(url.searchParams.get('code'), request.query));
  service.on('beforeTokenSigning', ({payload}, request) => Object.assign(payload, claimsOf(askedByCode.get(request.body.code)!)));

  async function answerTo(asked: Fields): Promise<Fields> {
    if (asked.cancel) return {error: isApple(asked) ? 'user_cancelled_authorize' : 'access_denied'};
    if (asked.response_mode !== 'form_post') return {error: 'invalid_request'};
    const [firstName, lastName] = asked.name!.split(' ');
    return {id_token: await sign(claimsOf(asked)), ...isApple(asked) && firstName && {user: JSON.stringify({name: {firstName, lastName}})}};
  }

  async function pageFor(asked: Fields) {
    if (asked.email === undefined) {
      return `<form>${inputsOf(asked)}<input name="email" aria-label="E-mail"><input name="name" aria-label="Name">
        <button>Continue</button><button name="cancel" value="1">Cancel</button></form>`;
    }
    const inputs = inputsOf({state: asked.state!, ...await answerTo(asked)});
    return `<form method="post" action="${asked.redirect_uri}">${inputs}</form><script>document.forms[0].submit()</script>`;
  }

  const server = createServer(async (request, response) => {
    const {pathname, searchParams} = new URL(request.url!, issuer.url);
    const asked = Object.fromEntries(searchParams);
    if (pathname === '/id-token') response.end(await sign(claimsOf(asked)));
    else if (pathname !== '/authorize' || asked.response_type === 'code') service.requestHandler(request, response);
    else response.setHeader('content-type', 'text/html; charset=utf-8').end(await pageFor(asked));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  issuer.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const settings = {
    SOCIAL_ISSUER: issuer.url,
    APPLE_WEB_CLIENT_ID: 'apple-web',
    APPLE_IOS_CLIENT_ID: 'apple-ios',
    GOOGLE_WEB_CLIENT_ID: 'google-web',
    GOOGLE_IOS_CLIENT_ID: 'google-ios.apps.googleusercontent.com',
  };
  return {settings, sign, stop: () => server.close().closeAllConnections()};
}
