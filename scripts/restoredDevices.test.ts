import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {checkBackup} from '@journal/server/backup/checkBackup';
import {restoreBackup} from '@journal/server/backup/restoreBackup';
import {writeBackup} from '@journal/server/backup/writeBackup';
import {callerAt, shaveOf} from '@journal/server/testing/fixtures';
import {serverForTests} from '@journal/server/testing/serverForTests';
import {expect, onTestFinished, test} from 'vitest';
import {sendOverFetch} from '@/testing/sendOverFetch';
import {TestDevice} from '@/testing/TestDevice';

const [lost, restored] = [await serverForTests(), await serverForTests()];

const notesOf = (entries) => entries.map(({note}) => note).sort();

test('devices that are ahead of a restored backup come to agree with it, and upload what was pending', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'journal-backups-'));
  onTestFinished(() => rm(folder, {recursive: true}));
  const member = await lost.join();
  const [phone, laptop] = [await new TestDevice(lost.url).launch(), await new TestDevice(lost.url).launch()];
  onTestFinished(() => [phone, laptop].forEach((device) => device.kill()));
  for (const {services} of [phone, laptop]) await services.membership.signIn(member);

  const [kept, deleted] = [shaveOf({note: 'kept'}), shaveOf({note: 'deleted after the backup'})];
  for (const entry of [kept, deleted]) await member.call('POST', '/entries', entry);
  await writeBackup(lost, join(folder, 'backup'));
  await member.call('POST', '/entries', shaveOf({note: 'saved after the backup'}));
  await member.call('PATCH', `/entries/${kept.id}`, {note: 'edited after the backup'});
  await member.call('DELETE', `/entries/${deleted.id}`);
  for (const {services} of [phone, laptop]) await services.sync();
  expect(notesOf(laptop.entries)).toEqual(['edited after the backup', 'saved after the backup']);
  phone.setOnline(false);
  await phone.services.logbook.saveEntry(shaveOf({note: 'pending'}));

  await restoreBackup(restored, await checkBackup(join(folder, 'backup')));
  for (const device of [phone, laptop]) device.transport = (call) => sendOverFetch({...call, url: call.url.replace(lost.url, restored.url)});
  // The phone's upload takes the server's revision past the one that the laptop holds.
  phone.setOnline(true);
  for (const {services} of [phone, laptop]) await services.sync();

  const call = callerAt(restored.url, member.token);
  const expected = ['deleted after the backup', 'kept', 'pending'];
  expect([phone.entries, laptop.entries, (await call('GET', '/routes')).body.items].map(notesOf)).toEqual([expected, expected, expected]);
  expect(phone.pendingCount).toBe(0);

  laptop.calls.length = 0;
  await call('POST', '/entries', shaveOf({note: 'since'}));
  await laptop.services.sync();
  expect([notesOf(laptop.entries), laptop.calls.filter((made) => made.includes('/routes'))]).toEqual([[...expected, 'since'], []]);
});
