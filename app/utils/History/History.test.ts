import {clearFaults, setFault, signUp} from '@journal/server/testing/testApi';
import {sampleGymSession, sampleWalk} from '@/testing/sampleEntries';
import {answerWith, askServer, idsOf, idsOnServer, serverUrl, signedInDevice} from '@/testing/signedInDevice';

function recordViews({store, history}) {
  const views = [];
  store.sub(history.viewAtom, () => views.push(history.view));
  return views;
}

async function twoDevicesWithWalk() {
  const first = await signedInDevice();
  const walk = sampleWalk();
  await first.logbook.saveEntry(walk);
  await first.sync();
  return {first, second: await signedInDevice(first.member), walk};
}

describe('a history of two pages', () => {
  const COUNT = 502;
  let member;

  beforeAll(async () => {
    member = await signUp(serverUrl);
    const headers = {'authorization': `Bearer ${member.token}`, 'content-type': 'application/json'};
    for (let index = 0; index < COUNT; index++) {
      const body = JSON.stringify(sampleWalk({startedAt: new Date(Date.UTC(2025, 0, 1, (index * 37) % COUNT)).toISOString()}, 0));
      await (await fetch(`${serverUrl}/api/entries`, {method: 'POST', headers, body})).text();
    }
  });

  test('is never shown in part: a failed page leaves only what is pending, until Retry', async () => {
    await setFault(serverUrl, {member: member.id, mode: 'fail', call: 'page=2'});
    await setFault(serverUrl, {member: member.id, mode: 'fail', call: 'POST /api/entries'});
    const {history, logbook, store} = await signedInDevice(member);
    const views = recordViews({store, history});
    const pending = sampleWalk();
    await logbook.saveEntry(pending);
    expect(history.view).toMatchObject({isComplete: false, status: 'failed', entries: [{id: pending.id}]});

    await logbook.deleteEntry(pending.id);
    await clearFaults(serverUrl, member.id);
    await history.refresh();
    expect(new Set(views.filter(({isComplete}) => isComplete).map(({entries}) => entries.length))).toEqual(new Set([COUNT]));
    const times = history.view.entries.map(({startedAt}) => Date.parse(startedAt));
    expect(times).toEqual([...times].sort((a, b) => b - a));
  });

  test('takes in what changed between its pages before it is shown', async () => {
    const other = await signedInDevice(member);
    const onPageOne = (await askServer(member, '/routes?page=1')).items[0].id;
    const {device, membership, history, sync} = await signedInDevice();
    const {transport} = device;
    device.transport = async (call) => {
      if (call.url.endsWith('page=2')) await other.logbook.editEntry(onPageOne, {note: 'Meanwhile'}).then(other.sync);
      return transport(call);
    };
    await membership.signIn(member);
    const views = recordViews(device.services);
    await sync();
    expect(views.find(({isComplete}) => isComplete).entries.find(({id}) => id === onPageOne).note).toBe('Meanwhile');
    expect(history.view.entries).toHaveLength(COUNT);
  });

  test('reopens offline from its cache, and online fetches and writes only what changed', async () => {
    const {device} = await signedInDevice(member);
    const {entries} = device;
    device.setOnline(false);
    await (await device.launch()).services.sync();
    expect(device.services.history.view).toMatchObject({isComplete: true, status: 'failed', entries});

    const statements = [];
    device.database.beforeStatement = (sql) => void statements.push(sql);
    device.calls.length = 0;
    device.setOnline(true);
    await device.services.logbook.editEntry(entries[0].id, {isPublic: true});
    await device.services.sync();
    expect(device.calls.join()).not.toContain('/api/routes');
    // The entry's chunk, and the version.
    expect(statements.filter((sql) => sql.startsWith('insert into "history_chunks"'))).toHaveLength(2);
  });
});

test('an entry is in every view from its save on, even if fetching fails and the app is killed after the upload', async () => {
  const {device, member, logbook, sync} = await signedInDevice();
  const views = recordViews(device.services);
  const walk = sampleWalk();
  await setFault(serverUrl, {member: member.id, mode: 'fail', call: '/api/changes'});
  await logbook.saveEntry(walk);
  await sync();
  await device.launch();
  const laterViews = recordViews(device.services);
  await clearFaults(serverUrl, member.id);
  await device.services.sync();
  expect(new Set([...views, ...laterViews].map(({entries}) => idsOf(entries).join()))).toEqual(new Set([walk.id]));
  expect([device.entries[0].sync, device.database.count('pending_changes')]).toEqual([undefined, 0]);
});

test('what has not changed keeps its identity', async () => {
  const {first: {history, logbook, membership, sync}, walk} = await twoDevicesWithWalk();
  const before = history.view;
  await membership.edit({mapStyle: 'night'});
  await sync();
  expect(history.view).toBe(before);

  await logbook.saveEntry(sampleWalk());
  await sync();
  expect(history.view.entries.find(({id}) => id === walk.id)).toBe(before.entries[0]);
  expect(history.view.savedRoutes).toBe(before.savedRoutes);
});

test('a second device sees additions, edits and deletions', async () => {
  const {first, second, walk} = await twoDevicesWithWalk();
  const route = {id: sampleWalk().id, name: 'Canal', points: walk.points};
  const afterSync = async (...changes) => {
    await Promise.all(changes).then(first.sync).then(second.sync);
    return second.history.view;
  };
  expect(await afterSync(first.logbook.saveRoute(route))).toMatchObject({entries: [{id: walk.id}], savedRoutes: [{name: 'Canal'}]});
  expect(await afterSync(first.logbook.editEntry(walk.id, {note: 'Rain'}), first.logbook.renameRoute(route.id, ' Towpath ')))
    .toMatchObject({entries: [{note: 'Rain'}], savedRoutes: [{name: 'Towpath'}]});
  expect(await afterSync(first.logbook.deleteEntry(walk.id), first.logbook.deleteRoute(route.id))).toMatchObject({entries: [], savedRoutes: []});
});

test('an entry deleted on one device while edited on another ends deleted', async () => {
  const {first, second, walk} = await twoDevicesWithWalk();
  second.device.setOnline(false);
  await second.logbook.editEntry(walk.id, {note: 'Too late'});
  await first.logbook.deleteEntry(walk.id).then(first.sync);
  second.device.setOnline(true);
  await second.sync();
  expect([second.device.entries, second.device.pendingCount, await idsOnServer(first.member)]).toEqual([[], 0, []]);
});

test('when the server no longer knows the version, the pages are loaded again', async () => {
  const {first, second, walk} = await twoDevicesWithWalk();
  await first.logbook.deleteEntry(walk.id).then(first.sync);
  answerWith(second.device, ({url}) => url.includes('/changes'), 200, {mustReload: true});
  await second.sync();
  await second.device.launch();
  await second.device.services.sync();
  expect(second.device.services.history.view).toMatchObject({entries: [], status: 'ready'});
});

test('exercises include those of pending entries, and one added on two devices offline is one', async () => {
  const {first, second} = await twoDevicesWithWalk();
  second.device.setOnline(false);
  await second.logbook.saveEntry(sampleGymSession(' squat'));
  expect(second.history.view.exercises).toMatchObject([{name: 'squat'}]);
  await first.logbook.saveEntry(sampleGymSession('Squat')).then(first.sync);
  second.device.setOnline(true);
  await second.sync();
  expect(second.history.view.exercises).toMatchObject([{name: 'Squat'}]);
});

test('a track is there offline if it was recorded or opened on this device', async () => {
  const {first, second, walk} = await twoDevicesWithWalk();
  for (const {device} of [first, second]) device.setOnline(false);
  expect((await first.history.trackOf(walk.id)).points).toEqual(walk.points);
  await expect(second.history.trackOf(walk.id)).rejects.toThrow("Couldn't reach the server");

  second.device.setOnline(true);
  await second.history.trackOf(walk.id);
  second.device.setOnline(false);
  expect((await (await second.device.launch()).services.history.trackOf(walk.id)).points).toEqual(walk.points);
});
