import {signUpAuthor} from '@journal/server/testing/publicAuthors';
import {followAs} from '@journal/server/testing/testApi';
import {screen} from '@testing-library/react-native';
import {launchSignedIn, openTab, SERVER_URL} from '@/testing/launchApp';

/** Opens the feed of a new member who follows the author of these entries. */
export async function openFeedOf(...entries) {
  const author = await signUpAuthor(SERVER_URL, 'The author', entries);
  const {member, services} = await launchSignedIn();
  await followAs(SERVER_URL, member, author);
  await openTab('Feed');
  await screen.findByText(entries[0].note);
  return {author, member, services};
}
