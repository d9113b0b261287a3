// Drives a test server over HTTP. It imports nothing of the server, so Jest and Playwright can load it.

export type Fault = {
  /** The member's id or e-mail. Use the e-mail to reach sign-up and sign-in too. */
  member: string;
  /** fail answers 500; unauthorized 401; slow waits first; loseReply does the work and then cuts the connection. */
  mode: 'fail' | 'unauthorized' | 'slow' | 'loseReply';
  /** Only calls whose "METHOD /api/path?query" holds this text, such as "POST /api/entries" or "page=2". */
  call?: string;
  /** How many calls it hits; without it, all until cleared. */
  times?: number;
  delayMs?: number;
};

export type TestMember = {id: string; email: string; password: string; token: string};

async function post(url: string, body: unknown, {method = 'POST', token = ''} = {}) {
  const headers = {'content-type': 'application/json', ...token && {authorization: `Bearer ${token}`}};
  const response = await fetch(url, {method, headers, body: JSON.stringify(body)});
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response.json();
}

/** A member who has only just registered, so onboarding and the tour are still to come. */
export async function signUpNewcomer(serverUrl: string, email = `member-${Math.random().toString(36).slice(2)}@example.com`): Promise<TestMember> {
  const password = 'correct horse';
  const {token, user} = await post(`${serverUrl}/api/auth/register`, {email, password});
  return {id: user.id, email, password, token};
}

/** A member who is past onboarding and the tour. */
export async function signUp(serverUrl: string, email?: string): Promise<TestMember> {
  const member = await signUpNewcomer(serverUrl, email);
  await editAccountOf(serverUrl, member, {onboardingDone: true, tourDone: true});
  return member;
}

export const editAccountOf = (serverUrl: string, {token}: TestMember, edit: object) =>
  post(`${serverUrl}/api/me`, edit, {method: 'PATCH', token});

export const saveFavouriteOf = (serverUrl: string, {token}: TestMember, place: object) =>
  post(`${serverUrl}/api/favourites`, place, {token});

export const followAs = (serverUrl: string, {token}: TestMember, followee: {id: string}) =>
  post(`${serverUrl}/api/follows/${followee.id}`, {}, {method: 'PUT', token});

export const reactAs = (serverUrl: string, {token}: TestMember, entry: {id: string}, kind: string) =>
  post(`${serverUrl}/api/entries/${entry.id}/reaction`, {kind}, {method: 'PUT', token});

export const setFault = (serverUrl: string, fault: Fault) => post(`${serverUrl}/testing/faults`, fault);

/** Also lets go of the calls that a slow fault is holding. */
export const clearFaults = (serverUrl: string, member: string) => post(`${serverUrl}/testing/faults/clear`, {member});

/** Gives the member a history like the demo's: that many outings, and some indoor entries among them. */
export const seedHistory = (serverUrl: string, member: {id: string}, history: {outings: number; seed?: number}) =>
  post(`${serverUrl}/testing/history`, {memberId: member.id, ...history});

/** Gives the member these new entries, each as `POST /entries` takes it. */
export async function seedEntries(serverUrl: string, member: {id: string}, entries: unknown[]) {
  for (let from = 0; from < entries.length; from += 100) {
    await post(`${serverUrl}/testing/entries`, {memberId: member.id, entries: entries.slice(from, from + 100)});
  }
}

/** The first page of what the server holds for a member. */
export async function uploadedEntries(serverUrl: string, {token}: TestMember) {
  const response = await fetch(`${serverUrl}/api/routes?page=1`, {headers: {authorization: `Bearer ${token}`}});
  return (await response.json() as {items: unknown[]}).items;
}
