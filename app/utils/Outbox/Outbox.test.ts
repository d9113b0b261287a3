import {clearFaults, setFault, signUp} from '@journal/server/testing/testApi';
import {waitFor} from '@testing-library/react-native';
import {sampleWalk} from '@/testing/sampleEntries';
import {answerWith, askServer, idsOf, idsOnServer, serverUrl, signedInDevice} from '@/testing/signedInDevice';

const eventually = (check) => waitFor(check, {timeout: 30_000});
const isUploadOf = ({id}) => ({method, body}) => method === 'POST' && String(body).includes(id);

test('an entry saved offline shows at once, outlives a kill, and uploads when the network returns', async () => {
  const {device, member, logbook} = await signedInDevice();
  const walk = sampleWalk();
  device.setOnline(false);
  await logbook.saveEntry(walk);
  expect(device.entries).toMatchObject([{id: walk.id, distanceM: expect.closeTo(211, 0), sync: {refusal: null}}]);

  await device.launch();
  expect(device.pendingCount).toBe(1);
  device.setOnline(true);
  await eventually(() => expect(device.pendingCount).toBe(0));
  expect((await askServer(member, `/entries/${walk.id}`)).points).toEqual(walk.points);
});

test.each(['fail', 'loseReply'])('runnerup#108: after "%s", with no change of network, the backoff makes exactly one entry', async (mode) => {
  const {device, member, logbook} = await signedInDevice();
  const walk = sampleWalk();
  await setFault(serverUrl, {member: member.id, mode, call: 'POST /api/entries', times: 1});
  await logbook.saveEntry(walk);
  await eventually(() => expect(device.pendingCount).toBe(0));
  expect(device.calls.filter((call) => call === 'POST /api/entries')).toHaveLength(2);
  expect(await idsOnServer(member)).toEqual([walk.id]);
});

test('wger#1371: three entries queued at a 401 wait for their member, unseen by anyone else', async () => {
  const {device, member, logbook, membership, store, sync} = await signedInDevice();
  const walks = [sampleWalk(), sampleWalk(), sampleWalk()];
  await setFault(serverUrl, {member: member.id, mode: 'unauthorized'});
  for (const walk of walks) await logbook.saveEntry(walk);
  await sync();
  expect([store.get(membership.stateAtom), membership.memberId, device.secret]).toEqual(['expired', member.id, null]);
  await clearFaults(serverUrl, member.id);

  const other = await signUp(serverUrl);
  await membership.signIn(other);
  expect(device.entries).toEqual([]);
  await sync();
  expect([await idsOnServer(other), await idsOnServer(member)]).toEqual([[], []]);

  await membership.signIn(member);
  await eventually(() => expect(device.pendingCount).toBe(0));
  expect(await idsOnServer(member)).toEqual(idsOf(walks));
});

test('an upload under way when someone else signs in still goes to its own member', async () => {
  const {device, member, logbook, membership, photos, sync} = await signedInDevice();
  const walk = sampleWalk({routeImageUrl: (await photos.keep('file:///map')).url});
  await setFault(serverUrl, {member: member.id, mode: 'slow', call: 'POST /api/media'});
  await logbook.saveEntry(walk);
  await eventually(() => expect(device.calls.at(-1)).toContain('/api/media'));
  const other = await signUp(serverUrl);
  await membership.signIn(other);
  await clearFaults(serverUrl, member.id);
  await sync();
  expect([await idsOnServer(member), await idsOnServer(other)]).toEqual([[walk.id], []]);
});

test('a refused entry says why, is kept, blocks no other, and goes on a tap with its later edit', async () => {
  const {device, member, logbook, sync} = await signedInDevice();
  const [refused, fine] = [sampleWalk(), sampleWalk()];
  const relent = answerWith(device, isUploadOf(refused), 422, {errors: {points: 'Too many points'}});
  await logbook.saveEntry(refused);
  await logbook.editEntry(refused.id, {note: 'Later'});
  await logbook.saveEntry(fine);
  await sync();
  relent();
  await (await device.launch()).services.sync();
  expect(await idsOnServer(member)).toEqual([fine.id]);
  expect(device.entries.find(({id}) => id === refused.id)).toMatchObject({note: 'Later', sync: {refusal: 'Too many points'}});

  await device.services.outbox.retry();
  expect(await askServer(member, `/entries/${refused.id}`)).toMatchObject({note: 'Later'});
});

test('an entry that always gets a 500 holds up no other', async () => {
  const {device, member, logbook, sync} = await signedInDevice();
  const [stuck, fine] = [sampleWalk(), sampleWalk()];
  answerWith(device, isUploadOf(stuck), 500, {message: 'Broken'});
  await logbook.saveEntry(stuck);
  await logbook.saveEntry(fine);
  await sync();
  expect([await idsOnServer(member), device.pendingCount]).toEqual([[fine.id], 1]);
});

test.each([200, 403, 404, 410])('a Wi-Fi sign-in page that answers %i is not taken for the server', async (status) => {
  const {device, logbook, sync} = await signedInDevice();
  answerWith(device, () => true, status, '<h1>Welcome</h1>', 'text/html');
  await logbook.saveEntry(sampleWalk());
  await sync();
  expect(device.entries).toMatchObject([{sync: {refusal: null}}]);
});

test('photos go before their entry, which stays pending while one fails', async () => {
  const {device, member, logbook, photos, sync} = await signedInDevice();
  const [image, tagPhoto] = [await photos.keep('file:///map'), await photos.keep('file:///heron')];
  const tag = {id: sampleWalk().id, lat: 48.85, lng: 2.35, label: 'Heron', photoUrl: tagPhoto.url};
  const walk = sampleWalk({routeImageUrl: image.url, tags: [tag]});
  await setFault(serverUrl, {member: member.id, mode: 'fail', call: tagPhoto.url.slice(-36)});
  await logbook.saveEntry(walk);
  await sync();
  expect(device.calls).not.toContain('POST /api/entries');

  await clearFaults(serverUrl, member.id);
  await sync();
  expect(await askServer(member, `/entries/${walk.id}`)).toMatchObject({routeImageUrl: image.url, tags: [tag]});
  expect(device.calls.filter((call) => call.endsWith(image.url.slice(-36)))).toHaveLength(1);
});

test('an upload that arrives after its entry was deleted does not bring it back', async () => {
  const {device, member, logbook, sync} = await signedInDevice();
  const {transport} = device;
  const walk = sampleWalk();
  const delayed = [];
  device.transport = (call) => isUploadOf(walk)(call) ? Promise.reject(delayed.push(call)) : transport(call);
  await logbook.saveEntry(walk);
  await sync();
  await logbook.deleteEntry(walk.id);
  await sync();
  expect((await transport(delayed[0])).status).toBe(410);
  expect([await idsOnServer(member), device.entries, device.database.count('entry_tracks')]).toEqual([[], [], 0]);
});

test('a save that the disk cannot take says so, and leaves nothing half done', async () => {
  const {device, logbook} = await signedInDevice();
  const failing = logbook.saveEntry(sampleWalk(), () => Promise.reject(new Error('disk full')));
  await expect(failing).rejects.toThrow("Couldn't save on this device");
  expect([device.entries, device.database.count('pending_changes'), device.database.count('entry_tracks')]).toEqual([[], 0, 0]);
});

test('saving twice makes one entry, and invalid input is refused before it is queued', async () => {
  const {device, member, logbook, sync} = await signedInDevice();
  const walk = sampleWalk();
  await Promise.all([logbook.saveEntry(walk), logbook.saveEntry(walk)]);
  await expect(logbook.editEntry(walk.id, {note: 'x'.repeat(2001)})).rejects.toMatchObject({fields: {note: expect.stringContaining('2,000')}});
  expect(device.entries).toHaveLength(1);
  await sync();
  expect(await idsOnServer(member)).toEqual([walk.id]);
});
