import {randomUUID} from 'node:crypto';
import {join as joinPath} from 'node:path';
import {crc32} from 'node:zlib';
import {LIMITS} from '@journal/core/limits';
import {mediaIdOf} from '@journal/core/media/mediaUrl';
import sharp from 'sharp';
import {describe, expect, test, vi} from 'vitest';
import {blankImage, entryOf, picturesIn, tagOf, walkOf} from '../testing/fixtures';
import {serverForTests} from '../testing/serverForTests';
import {sweepMedia, UNUSED_GRACE_MS} from './sweepMedia';

const {db, files, mediaDir, join, asNobody} = await serverForTests();

const countFiles = async ({id}) => (await picturesIn(joinPath(mediaDir, id))).length;

describe('an upload', () => {
  test('comes back upright and without its metadata', async () => {
    const {call, upload} = await join();
    const gps = {IFD3: {GPSLatitudeRef: 'S', GPSLatitude: '31/1 55/1 12/1'}};
    const sideways = await blankImage(40, 30).withExif(gps).withMetadata({orientation: 6}).jpeg().toBuffer();
    expect((await sharp(sideways).metadata()).exif).toBeDefined();
    const {body} = await upload(sideways);
    const served = await sharp((await call('GET', body.url)).bytes).metadata();
    for (const size of [body, served]) expect(size).toMatchObject({width: 30, height: 40});
    expect([served.exif, served.orientation]).toEqual([undefined, undefined]);
  });

  test.each(['png', 'webp'])('may be a %s, and is served as a JPEG of at most 4,096 pixels a side', async (format) => {
    const {call, upload} = await join();
    const {body} = await upload(await blankImage(8192, 20).toFormat(format).toBuffer());
    expect(body).toMatchObject({width: 4096, height: 10});
    expect((await call('GET', body.url)).headers.get('content-type')).toBe('image/jpeg');
  });

  test('of anything else is refused by name', async () => {
    const {call, upload} = await join();
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    const cutShort = (await blankImage(900, 900).png().toBuffer()).subarray(0, 500);
    for (const bytes of [svg, await blankImage().gif().toBuffer(), cutShort, Buffer.from('text'), Buffer.alloc(0)]) {
      expect((await upload(bytes)).body).toEqual({errors: {file: 'The photo must be a whole JPEG, PNG or WebP image'}});
    }
    for (const body of [new FormData(), {file: 'photo'}, undefined]) expect((await call('POST', '/media', body)).body.errors).toHaveProperty('file');
  });

  test('past a limit is refused by name, and one at the limit is taken', async () => {
    const {upload} = await join();
    const jpeg = await blankImage().jpeg().toBuffer();
    expect((await upload(Buffer.concat([jpeg], LIMITS.photoBytes))).status).toBe(200);
    for (const excess of [1, 5_000_000]) {
      const reply = await upload(Buffer.concat([jpeg], LIMITS.photoBytes + excess));
      expect(reply).toMatchObject({status: 413, body: {message: 'A photo can have at most 20 MB'}});
    }
    // Only the header claims the size, so a refusal shows that nothing was decoded.
    const png = await blankImage().png().toBuffer();
    png.writeUInt32BE(10_001, 16);
    png.writeUInt32BE(10_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    expect(await upload(png)).toMatchObject({status: 413, body: {message: 'A photo can have at most 100 megapixels'}});
  });

  test('can be repeated', async () => {
    const member = await join();
    const id = randomUUID();
    const replies = await Promise.all([1, 2, 3].map(() => member.upload(undefined, id)));
    expect(replies.map(({body}) => body)).toEqual(Array(3).fill({url: `/api/media/${id}`, width: 40, height: 30}));
    expect(await countFiles(member)).toBe(1);
  });
});

test('only its owner can see, replace or use a picture', async () => {
  const [owner, stranger] = [await join(), await join()];
  const photo = (await owner.upload()).body;
  const notUploaded = 'This photo has not been uploaded';
  expect([(await asNobody('GET', photo.url)).status, (await stranger.call('GET', photo.url)).status]).toEqual([401, 404]);
  expect((await stranger.upload(undefined, mediaIdOf(photo.url))).status).toBe(409);
  expect((await stranger.call('POST', '/entries', walkOf({routeImageUrl: photo.url, tags: [tagOf(), tagOf({photoUrl: photo.url})]}))).body.errors)
    .toEqual({'routeImageUrl': notUploaded, 'tags.1.photoUrl': notUploaded});
  expect((await stranger.call('POST', '/entries', entryOf('photo', {photos: [photo]}))).body.errors).toEqual({'photos.0.url': notUploaded});
  expect((await stranger.call('PATCH', '/me', {photoUrl: photo.url})).body.errors).toEqual({photoUrl: notUploaded});
});

test('a photo entry keeps its order and gets the real sizes', async () => {
  const {call, upload} = await join();
  const photos = [(await upload(await blankImage(10, 20).png().toBuffer())).body, (await upload()).body];
  const {body} = await call('POST', '/entries', entryOf('photo', {photos: photos.map(({url}) => ({url, width: 1, height: 1}))}));
  expect(body.photos).toEqual(photos);
});

test('a file goes with the last entry that shows it', async () => {
  const member = await join();
  const [shared, routeImage] = [(await member.upload()).body, (await member.upload()).body];
  const entries = [walkOf({routeImageUrl: routeImage.url, tags: [tagOf({photoUrl: shared.url})]}), entryOf('photo', {photos: [shared, shared]})];
  for (const entry of entries) await member.call('POST', '/entries', entry);
  await member.call('DELETE', `/entries/${entries[0].id}`);
  expect([await countFiles(member), (await member.call('GET', shared.url)).status]).toEqual([1, 200]);
  await member.call('DELETE', `/entries/${entries[1].id}`);
  expect(await countFiles(member)).toBe(0);
});

test("the sweep takes only what has gone unused for 30 days, and never an unknown member's files", async () => {
  const member = await join();
  const [shown, portrait, waiting] = [(await member.upload()).body, (await member.upload()).body, (await member.upload()).body];
  await member.call('POST', '/entries', entryOf('photo', {photos: [shown]}));
  await member.call('PATCH', '/me', {photoUrl: portrait.url});
  const ofAnotherDatabase = {id: randomUUID()};
  for (const {id} of [member, ofAnotherDatabase]) await files.write(id, Buffer.from('no row'));

  await sweepMedia({db, files}, Date.now() + UNUSED_GRACE_MS - 60_000);
  expect(await countFiles(member)).toBe(4);
  await sweepMedia({db, files}, Date.now() + UNUSED_GRACE_MS + 60_000);
  expect([await countFiles(member), await countFiles(ofAnotherDatabase)]).toEqual([2, 1]);
  for (const {url} of [shown, portrait]) expect((await member.call('GET', url)).status).toBe(200);

  // A device that was away even longer uploads the picture again, under the same URL.
  await member.upload(undefined, mediaIdOf(waiting.url));
  expect((await member.call('POST', '/entries', entryOf('photo', {photos: [waiting]}))).status).toBe(200);
});

test('the sweep goes on past an account that is deleted under it', async () => {
  const [leaving, staying] = [await join(), await join()];
  for (const member of [leaving, staying]) await member.upload();
  const list = files.list.bind(files);
  vi.spyOn(files, 'list').mockImplementation((id) => list(id).finally(() => id === leaving.id && leaving.call('DELETE', '/me')));
  await sweepMedia({db, files}, Date.now() + UNUSED_GRACE_MS + 60_000);
  expect(await countFiles(staying)).toBe(0);
});
