import {mediaIdOf} from '@journal/core/media/mediaUrl';
import {waitFor} from '@testing-library/react-native';
import {sampleWalk} from '@/testing/sampleEntries';
import {signedInDevice} from '@/testing/signedInDevice';

afterEach(() => jest.restoreAllMocks());

test('the sweep removes month-old copies, except those that a session or any queue holds', async () => {
  const {device, logbook, membership, photos, sync} = await signedInDevice();
  const keep = async () => (await photos.keep('file:///photo')).url;
  const [uploaded, queued, tagged, inSession] = [await keep(), await keep(), await keep(), await keep(), await keep()];
  await logbook.saveEntry(sampleWalk({routeImageUrl: uploaded})).then(sync);
  device.setOnline(false);
  await logbook.saveEntry(sampleWalk({routeImageUrl: queued, tags: [{id: sampleWalk().id, lat: 1, lng: 1, label: 'Gate', photoUrl: tagged}]}));
  photos.addHolder(async () => [inSession]);

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31 * 24 * 3_600_000);
  const inOpenForm = await keep();
  await membership.signOut();
  await photos.sweep();
  expect(device.files).toEqual(new Set([queued, tagged, inSession, inOpenForm].map(mediaIdOf)));
  expect(device.database.count('photo_copies')).toBe(4);
});

test('the copies of a deleted entry go at once, whether it was pending or deleted on another device', async () => {
  const {device, member, logbook, membership, photos, sync} = await signedInDevice();
  const keep = async () => (await photos.keep('file:///photo')).url;
  const saveWalk = async () => {
    const walk = sampleWalk({routeImageUrl: await keep(), tags: [{id: sampleWalk().id, lat: 1, lng: 1, label: 'Gate', photoUrl: await keep()}]});
    await logbook.saveEntry(walk);
    return walk;
  };
  const [kept, synced] = [await saveWalk(), await saveWalk()];
  await membership.edit({photoUrl: await keep()}).then(sync);
  device.setOnline(false);
  await logbook.deleteEntry((await saveWalk()).id);
  await waitFor(() => expect(device.files.size).toBe(5));

  const second = await signedInDevice(member);
  await second.membership.edit({photoUrl: null});
  await second.logbook.deleteEntry(synced.id).then(second.sync);
  device.setOnline(true);
  await sync();
  await waitFor(() => expect(device.database.count('photo_copies')).toBe(2));
  await membership.signOut();
  expect(device.files).toEqual(new Set([kept.routeImageUrl, kept.tags[0].photoUrl].map(mediaIdOf)));
});
