import {MASCOT} from '@journal/core/people/mascot';
import {clearFaults, setFault, signUp} from '@journal/server/testing/testApi';
import {waitFor} from '@testing-library/react-native';
import {getAccountOptions} from '@/openapi-client/@tanstack/react-query.gen';
import {follow} from '@/openapi-client/sdk.gen';
import {sampleWalk} from '@/testing/sampleEntries';
import {answerWith, askServer, idsOnServer, serverUrl, signedInDevice} from '@/testing/signedInDevice';
import {createAppServices} from '@/utils/createAppServices';

const stateOf = ({services: {store, membership}}) => store.get(membership.stateAtom);

test('a wrong password is a field error, and ends no session', async () => {
  const {device, member, membership} = await signedInDevice();
  await expect(membership.signIn({...member, password: 'wrong'})).rejects.toMatchObject({status: 422, fields: {password: expect.any(String)}});
  expect(stateOf(device)).toBe('signedIn');
});

test('a setting applies at once offline, outlives a kill, and reaches a second device', async () => {
  const {device, member, membership} = await signedInDevice();
  device.setOnline(false);
  await membership.edit({menuGolf: true, units: undefined});
  await device.launch();
  expect(device.services.membership.account).toMatchObject({menuGolf: true, units: null});

  const second = await signedInDevice(member);
  await second.membership.edit({units: 'mi'}).then(second.sync);
  device.setOnline(true);
  await device.services.sync().then(second.sync);
  for (const {account} of [device.services.membership, second.membership]) expect(account).toMatchObject({menuGolf: true, units: 'mi'});
  expect(device.database.count('pending_changes')).toBe(0);
});

test('a refused setting blocks no other, and a retry does not undo a later value', async () => {
  const {device, member, membership, outbox, store, sync} = await signedInDevice();
  const relent = answerWith(device, ({body}) => String(body).includes('Refused'), 422, {errors: {displayName: 'Not that name'}});
  await membership.edit({displayName: 'Refused', units: 'km'}).then(sync);
  await membership.edit({units: 'mi'}).then(sync);
  expect(store.get(membership.accountSyncAtom)).toEqual({refusal: 'Not that name'});
  relent();
  await outbox.retry();
  expect(await askServer(member, '/me')).toMatchObject({displayName: 'Refused', units: 'mi'});
});

test('signing out revokes the token and hides the data, which is back at the next sign-in', async () => {
  const {device, member, bookmarks, logbook, membership, sync} = await signedInDevice();
  const {token} = JSON.parse(device.secret);
  await setFault(serverUrl, {member: member.id, mode: 'fail', call: 'POST /api/entries'});
  await logbook.saveEntry(sampleWalk()).then(sync);
  await bookmarks.write('camera', {zoom: 3});
  await membership.signOut();
  expect([stateOf(device), device.entries, device.secret, await bookmarks.read('camera')]).toEqual(['signedOut', [], null, undefined]);
  await waitFor(async () => expect(await askServer({token}, '/me')).not.toHaveProperty('id'), {timeout: 30_000});

  await membership.signIn(member);
  expect([device.pendingCount, await bookmarks.read('camera')]).toEqual([1, {zoom: 3}]);
});

test("deleting the account wipes that member's data on the device, and nobody else's", async () => {
  const {device, member, logbook, membership, photos, sync} = await signedInDevice();
  const saveWalk = async () => logbook.saveEntry(sampleWalk({routeImageUrl: (await photos.keep('file:///map')).url})).then(sync);
  const tables = ['members', 'entry_tracks', 'photo_copies', 'history_chunks'];
  const counts = () => [device.files.size, ...tables.map((table) => device.database.count(table))];
  await saveWalk();
  const before = counts();
  await membership.signIn(await signUp(serverUrl));
  await saveWalk();
  await membership.deleteAccount();
  expect([stateOf(device), counts()]).toEqual(['signedOut', before]);

  await membership.signIn(member);
  await setFault(serverUrl, {member: member.id, mode: 'fail', call: 'DELETE /api/me'});
  await expect(membership.deleteAccount()).rejects.toThrow('The server had a problem');
  expect([stateOf(device), counts()]).toEqual(['signedIn', before]);
});

describe('when the reply to deleting the account is lost', () => {
  const heldOn = (device) => [stateOf(device), device.files.size, device.database.count('members')];

  async function deviceWithPhoto() {
    const signedIn = await signedInDevice();
    await signedIn.logbook.saveEntry(sampleWalk({routeImageUrl: (await signedIn.photos.keep('file:///map')).url})).then(signedIn.sync);
    return signedIn;
  }

  test('the device finds out, and wipes itself', async () => {
    const {device, member, membership} = await deviceWithPhoto();
    await setFault(serverUrl, {member: member.id, mode: 'loseReply', call: 'DELETE /api/me', times: 1});
    await membership.deleteAccount();
    expect(heldOn(device)).toEqual(['signedOut', 0, 0]);
  });

  test('it does so at the next launch if the network went too', async () => {
    const {device, membership} = await deviceWithPhoto();
    const {transport} = device;
    device.transport = (call) => transport(call).then(() => {
      device.setOnline(false);
      throw new Error('Lost');
    });
    await expect(membership.deleteAccount()).rejects.toMatchObject({status: 0});
    Object.assign(device, {transport, isOnline: true});
    await (await device.launch()).services.sync();
    expect(heldOn(device)).toEqual(['signedOut', 0, 0]);
  });

  test.each([['fail', 'never went through'], ['unauthorized', 'was refused']])('a 401 wipes nothing if it met "%s" and %s', async (mode) => {
    const {device, member, membership, sync} = await deviceWithPhoto();
    await setFault(serverUrl, {member: member.id, mode, call: 'DELETE /api/me'});
    await expect(membership.deleteAccount()).rejects.toThrow();
    await setFault(serverUrl, {member: member.id, mode: 'unauthorized'});
    await sync();
    expect(heldOn(device)).toEqual(['expired', 1, 1]);
  });

  test('a pending walk survives if the call never arrived and the session then ended', async () => {
    const {device, member, logbook, membership} = await signedInDevice();
    device.setOnline(false);
    const walk = sampleWalk();
    await logbook.saveEntry(walk);
    await expect(membership.deleteAccount()).rejects.toMatchObject({status: 0});
    await fetch(`${serverUrl}/api/auth/logout`, {method: 'POST', headers: {authorization: `Bearer ${JSON.parse(device.secret).token}`}});
    device.setOnline(true);
    await device.services.sync().then(device.services.sync);
    expect([stateOf(device), device.pendingCount]).toEqual(['expired', 1]);
    await membership.signIn(member).then(device.services.sync);
    expect(await idsOnServer(member)).toEqual([walk.id]);
  });
});

test('a keychain that cannot be read is not a sign-out', async () => {
  const {device} = await signedInDevice();
  device.isKeychainLocked = true;
  await device.launch();
  await device.services.logbook.saveEntry(sampleWalk()).then(device.services.sync);
  expect([stateOf(device), device.pendingCount]).toEqual(['signedIn', 1]);
  device.isKeychainLocked = false;
  await device.services.sync();
  expect(device.pendingCount).toBe(0);
});

test("a token left by someone else's unfinished sign-in is not used", async () => {
  const {device} = await signedInDevice();
  device.secret = (await signedInDevice()).device.secret;
  expect(stateOf(await device.launch())).toBe('expired');
});

test('generated queries use the session, are forgotten when the member changes, and notice a 401', async () => {
  const services = createAppServices();
  const {membership, queryClient} = services;
  const [first, second] = [await signUp(serverUrl), await signUp(serverUrl)];
  await services.ready.then(services.start);
  await membership.signIn(first);
  expect(await queryClient.fetchQuery(getAccountOptions())).toMatchObject({email: first.email});
  await membership.signIn(second).then(services.sync);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);

  await setFault(serverUrl, {member: second.id, mode: 'unauthorized'});
  await expect(queryClient.fetchQuery(getAccountOptions())).rejects.toMatchObject({name: 'RequestFailure', status: 401});
  expect(stateOf({services})).toBe('expired');
  await clearFaults(serverUrl, second.id);
  services.stop();
});

test('a reply that comes after the next member has signed in is withheld', async () => {
  const {device, membership} = await signedInDevice();
  const {transport} = device;
  device.transport = async (call) => {
    const reply = await transport(call);
    if (call.url.includes('/follows/')) await membership.signIn(await signUp(serverUrl));
    return reply;
  };
  await expect(follow({client: device.services.api.using(null).client, path: {id: MASCOT.id}})).rejects.toMatchObject({name: 'RequestFailure'});
});
