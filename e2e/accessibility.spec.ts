import {randomUUID} from 'node:crypto';
import {MASCOT} from '@journal/core/people/mascot';
import {fixesNorth} from '@journal/core/tracking/testing/fixesNorth';
import {gymOf, joinAt} from '@journal/server/testing/fixtures';
import {furnish} from '@journal/server/testing/furnish';
import {signUpNewcomer} from '@journal/server/testing/testApi';
import {expectAccessible} from './support/expectAccessible';
import {installGps, playFixes} from './support/fakeGps';
import {expect, test} from './support/fixtures';
import {startOuting} from './support/recordingSteps';
import {fillSignIn, openTab, signIn, startEntry, tap} from './support/steps';
import {restingView} from './support/webMap';

/** Checks the screen that holds this text, in light and in dark. */
async function audit(page, text: string | RegExp) {
  await page.getByText(text).filter({visible: true}).last().waitFor();
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({colorScheme});
    await expectAccessible(page, `${page.url()}, "${text}", ${colorScheme}`);
  }
}

async function auditLinks(page, textsByPath: Record<string, string | RegExp>) {
  for (const [path, text] of Object.entries(textsByPath)) {
    await page.goto(path);
    await audit(page, text);
  }
}

async function signInFurnished(page, serverUrl) {
  const member = await joinAt(serverUrl);
  const owned = await furnish(member);
  await member.call('POST', '/entries', gymOf({startedAt: new Date().toISOString()}));
  await member.call('PUT', `/follows/${MASCOT.id}`);
  await signIn(page, member);
  return owned;
}

test('axe passes the way in', async ({page, serverUrl}) => {
  await auditLinks(page, {'/welcome': 'Continue with Google', '/register': 'Create account'});
  await tap(page, 'Create account');
  await audit(page, 'Use at least 8 characters');
  await fillSignIn(page, await signUpNewcomer(serverUrl));
  await audit(page, 'Sign in');
  await tap(page, 'Sign in');
  for (const step of [1, 2, 3]) {
    await page.getByRole('img', {name: `Step ${step} of 3`}).waitFor();
    await audit(page, 'Skip');
    await tap(page, 'Skip');
  }
  await audit(page, 'Show me around');
  await tap(page, 'Show me around');
  await audit(page, 'Next');
});

test('axe passes the map, the journal and what they open', async ({page, serverUrl}) => {
  const {publicWalk, route} = await signInFurnished(page, serverUrl);
  await restingView(page);
  await tap(page, /^List/);
  await audit(page, 'May 2026');
  await page.keyboard.press('Escape');
  await audit(page, 'List');
  await tap(page, 'New entry');
  await audit(page, 'Wheelchair');
  await auditLinks(page, {
    '/journal': 'Secret',
    [`/entry/${publicWalk.id}`]: 'Delete entry',
    [`/entry/${randomUUID()}`]: /deleted/,
    '/progress': 'Legs',
    '/saved-routes': 'Secret',
    [`/saved-routes/${route.id}`]: 'Duration',
    '/favourites': 'Secret',
    '/no/such/page': 'Go to your map',
  });
});

test('axe passes people and settings', async ({page, serverUrl}) => {
  await signInFurnished(page, serverUrl);
  await auditLinks(page, {
    '/people': 'Suggestions',
    [`/people/${MASCOT.id}`]: 'Unfollow',
    '/settings': 'Delete account',
    '/settings/profile': 'Display name',
    '/settings/home': /^You are #/,
    '/feed': MASCOT.name,
  });
  await tap(page, 'React');
  await audit(page, MASCOT.name);
});

test('axe passes the forms and recording', async ({page, member, context}) => {
  await context.grantPermissions([]);
  await signIn(page, member);
  await auditLinks(page, {
    '/new/photo': 'Note',
    '/new/shave': 'Area',
    '/new/poker': 'Board',
    '/tracking/walk': 'Location is off',
  });
  await installGps(page);
  await page.goto('/journal');
  await startOuting(page, 'Walk');
  await playFixes(page, fixesNorth(200, 0));
  await audit(page, 'Pause');
  await tap(page, 'Drop a tag');
  await audit(page, 'Label');
  await page.keyboard.press('Escape');
  await page.goBack();
  await openTab(page, 'Map');
  await audit(page, 'Walk');
  await page.goto('/tracking/walk');
  await tap(page, 'Finish');
  await audit(page, 'Save');
});

test('the header follows the system to dark, and no screen asks for the scheme, which would swallow a change', async ({page, member}) => {
  await signIn(page, member);
  await page.evaluate(() => {
    const {get} = Object.getOwnPropertyDescriptor(MediaQueryList.prototype, 'matches');
    window.asked = [];
    Object.defineProperty(MediaQueryList.prototype, 'matches', {get() {
      window.asked.push(this.media);
      return get.call(this);
    }});
  });
  await startEntry(page, 'Shave');
  await page.getByText('Guard size').waitFor();
  expect(await page.evaluate(() => window.asked)).not.toContain('(prefers-color-scheme: dark)');
  await page.emulateMedia({colorScheme: 'dark'});
  await expect(page.getByRole('heading', {name: 'Shave'})).toHaveCSS('color', 'rgb(245, 245, 245)');
});
