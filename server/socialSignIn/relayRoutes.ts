import {createHash} from 'node:crypto';
import {APP_RETURN_URL, RELAY_PATH, WEB_STATE_PREFIX} from '@journal/core/members/socialSignIn';
import {z} from 'zod';
import {OPEN_TO_ALL} from '../accounts/requireSession';
import type {Routes} from '../context';

const answerSchema = z.object({
  state: z.string('The state is missing'),
  id_token: z.string().optional(),
  user: z.string().optional(),
  error: z.string().optional(),
}, 'This address takes the answer of a sign-in provider');

// The message that expo-web-browser waits for. Loading the app here to send it would meet the one-tab rule.
const SCRIPT = `const {answer} = document.body.dataset;
opener?.postMessage({url: '#' + answer, expoSender: new URLSearchParams(answer).get('state')}, location.origin);`;
const SCRIPT_HASH = createHash('sha256').update(SCRIPT).digest('base64');

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': `default-src 'none'; frame-ancestors 'none'; script-src 'sha256-${SCRIPT_HASH}'`,
  // Any other policy cuts a popup off from its opener when it comes back from another site.
  'cross-origin-opener-policy': 'unsafe-none',
};

/** Form encoding leaves no quote or bracket in the answer. */
const pageWith = (answer: URLSearchParams): string => `<!doctype html><html lang="en"><title>Signing in</title>
<meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark">
<body data-answer="${answer.toString().replaceAll('&', '&amp;')}"><p>You can close this window.</p><script>${SCRIPT}</script>`;

/** Hands a provider's answer to the app or to our own page. Nothing in the request can name another destination. */
export const relayRoutes: Routes = async (app) => {
  app.addContentTypeParser<string>('application/x-www-form-urlencoded', {parseAs: 'string'}, (_request, form, done) =>
    done(null, Object.fromEntries(new URLSearchParams(form))));

  app.post(RELAY_PATH, {schema: {...OPEN_TO_ALL, body: answerSchema}}, ({body}, reply) => {
    const answer = new URLSearchParams(body);
    if (body.state.startsWith(WEB_STATE_PREFIX)) return reply.headers(PAGE_HEADERS).send(pageWith(answer));
    return reply.redirect(`${APP_RETURN_URL}#${answer}`, 303);
  });
};
