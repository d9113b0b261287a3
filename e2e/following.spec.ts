import {AWKWARD_TEXTS, FEEDS_OF_TWO, publicWalk, signUpAuthor, signUpReaderOfTwo} from '@journal/server/testing/publicAuthors';
import {followAs, seedEntries, setFault} from '@journal/server/testing/testApi';
import {scrollThroughCards} from './support/feedSteps';
import {expect, test} from './support/fixtures';
import {openTab, signIn, tap} from './support/steps';

const shownText = (page, text) => page.getByText(text, {exact: true}).filter({visible: true});

async function openFeed(page, member) {
  await signIn(page, member);
  await openTab(page, 'Feed');
}

for (const {when, hoursAgoOfC, order} of FEEDS_OF_TWO) {
  test(`acceptance 10: page one has C's entries when they are ${when}, and scrolling loads the rest`, async ({page, serverUrl}) => {
    // A card is nearly as tall as this window, so scrolling to the last one does not reach the list's end.
    await page.setViewportSize({width: 1280, height: 800});
    const pages = [];
    page.on('response', (response) => response.url().includes('/api/feed') && pages.push(response.json()));
    await openFeed(page, await signUpReaderOfTwo(serverUrl, hoursAgoOfC));
    await expect(shownText(page, 'B1')).toBeVisible();
    expect(pages).toHaveLength(1);
    expect((await pages[0]).items.map(({note}) => note)).toEqual(expect.arrayContaining(['C1', 'C2']));

    const cards = await scrollThroughCards(page, order.length);
    expect(cards.map((text) => /\b[BC]\d+\b/.exec(text)[0])).toEqual(order);
    expect(pages).toHaveLength(3);
  });
}

test('finding, following, refreshing, reloading an entry and unfollowing', async ({page, serverUrl, member}) => {
  const author = await signUpAuthor(serverUrl, 'Zürich rambler', [publicWalk('Along the lake', {hoursAgo: 1})]);
  await openFeed(page, member);
  await expect(page.getByRole('button', {name: 'Profile of Scout'}).locator('img')).toHaveJSProperty('naturalWidth', 384);
  await tap(page, 'Find people');
  await page.getByRole('textbox', {name: 'Search by name'}).fill(' ZURICH');
  await expect(page.getByRole('heading', {name: 'Members'})).toBeVisible();
  await tap(page, 'Profile of Zürich rambler');
  await tap(page, 'Follow');
  await expect(shownText(page, '1 follower')).toBeVisible();

  await page.goto('/feed');
  await expect(shownText(page, 'Along the lake')).toBeVisible();
  await seedEntries(serverUrl, author, [publicWalk('Back again')]);
  await tap(page, 'Refresh');
  await tap(page, /Back again/);
  await expect(page).toHaveURL(/\/entry\//);
  await page.reload();
  await expect(shownText(page, 'Back again')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Delete entry'})).toHaveCount(0);

  await tap(page, 'Profile of Zürich rambler');
  await tap(page, 'Unfollow');
  await expect(shownText(page, '0 followers')).toBeVisible();
});

test('reacting by keyboard, with Escape and a rollback', async ({page, serverUrl, member}) => {
  await followAs(serverUrl, member, await signUpAuthor(serverUrl, 'The author', [publicWalk('A walk')]));
  await openFeed(page, member);
  const bone = page.getByRole('button', {name: 'React'});
  const picker = page.getByRole('group', {name: 'Choose a reaction'});
  const heart = page.getByRole('img', {name: 'Heart: 1, with yours'});

  await bone.press('Enter');
  await expect(picker.getByRole('button')).toHaveCount(5);
  for (const key of ['Tab', 'Escape']) await page.keyboard.press(key);
  await expect(picker).toBeHidden();
  await expect(bone).toBeFocused();

  const saved = page.waitForResponse(/\/reaction$/);
  for (const key of ['Enter', 'Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(bone).toBeFocused();
  await saved;
  await page.reload();
  await expect(heart).toBeVisible();

  await setFault(serverUrl, {member: member.id, mode: 'fail', call: '/reaction', times: 1});
  await bone.click();
  await tap(page, 'Fire');
  await expect(page.getByRole('alert')).toContainText('Your reaction was not saved');
  await expect(heart).toBeVisible();
  await bone.click();
  await tap(page, 'Remove Heart');
  await expect(heart).toBeHidden();
});

test('awkward names and notes stay text, inside their cards on a narrow phone', async ({page, serverUrl, member}) => {
  for (const [hoursAgo, text] of AWKWARD_TEXTS.entries()) {
    await followAs(serverUrl, member, await signUpAuthor(serverUrl, text, [publicWalk(text.repeat(40), {hoursAgo, pointCount: 5})]));
  }
  await page.setViewportSize({width: 320, height: 640});
  await openFeed(page, member);
  const cards = page.getByRole('article');
  await cards.first().getByRole('button', {name: 'React'}).click();
  for (const [index, text] of AWKWARD_TEXTS.entries()) {
    await expect(cards.nth(index).getByText(text, {exact: true})).toBeAttached();
    await expect(cards.nth(index)).toHaveJSProperty('scrollWidth', 290);
  }
  await expect(cards.locator('b, img')).toHaveCount(0);
});
