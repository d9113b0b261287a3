import {mediaIdOf} from '@journal/core/media/mediaUrl';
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
