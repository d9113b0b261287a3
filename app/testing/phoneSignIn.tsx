import {act} from '@testing-library/react-native';
import {Linking, Platform, Pressable} from 'react-native';

/** Who sits at the provider's page, and what the phone was asked to open. */
export const phoneSignIn = {
  /** Null closes the page. `cancel` presses the page's own Cancel; any other field replaces one of the app's. */
  person: null as Record<string, string> | null,
  opened: [] as Record<string, string>[],
};

/** A browser, as far as the test issuer needs one: it submits a form, and stops at a redirect to the app. */
export async function openAuthSessionAsync(url, returnUrl) {
  const {origin, pathname, searchParams} = new URL(url);
  const asked = Object.fromEntries(searchParams);
  phoneSignIn.opened.push(asked);
  if (!phoneSignIn.person) return {type: 'cancel'};
  let reply = await fetch(`${origin}${pathname}?${new URLSearchParams({...asked, ...phoneSignIn.person})}`, {redirect: 'manual'});
  if (reply.ok) {
    const inputs = [...(await reply.text()).matchAll(/name="(\w+)" value="(.*?)"/g)];
    const body = new URLSearchParams(inputs.map(([, name, value]) => [name, value.replaceAll('&quot;', '"')])).toString();
    const headers = {'content-type': 'application/x-www-form-urlencoded'};
    reply = await fetch(asked.redirect_uri, {method: 'POST', headers, body, redirect: 'manual'});
  }
  const location = reply.headers.get('location');
  if (Platform.OS === 'android') act(() => Linking.addEventListener.mock.lastCall[1]({url: location}));
  return location?.startsWith(returnUrl) ? {type: 'success', url: location} : {type: 'cancel'};
}

export const appleSheetStandIn = {
  AppleAuthenticationButton: ({onPress}) => <Pressable role="button" aria-label="Continue with Apple" onPress={onPress} />,
  formatFullName: ({givenName}) => givenName,
  async signInAsync({nonce}) {
    const {person} = phoneSignIn;
    if (!person || person.cancel) throw Object.assign(new Error('Cancelled'), {code: 'ERR_REQUEST_CANCELED'});
    const {providers: [apple]} = await (await fetch(`${process.env.API_URL}/api/config`)).json();
    const query = new URLSearchParams({client_id: apple.iosClientId, nonce, ...person});
    const identityToken = await (await fetch(new URL(`/id-token?${query}`, apple.tokenEndpoint).href)).text();
    return {identityToken, fullName: {givenName: person.name}};
  },
};
