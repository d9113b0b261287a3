import {SqliteFile} from '@/testing/SqliteFile';
import {createLocalDatabase} from './createLocalDatabase';
import {members} from './schema/membership';

const member = (id) => ({id, account: {id}, isCurrent: false});
const idsIn = async (db) => (await db.select().from(members)).map(({id}) => id);

test('a kill keeps what was committed and drops an open transaction', async () => {
  const file = new SqliteFile();
  const db = createLocalDatabase(file.open);
  await db.insert(members).values(member('committed'));
  await new Promise((killed) => db.transaction(async (tx) => {
    await tx.insert(members).values(member('half done'));
    killed(file.kill());
  }));
  expect(await idsIn(createLocalDatabase(file.open))).toEqual(['committed']);
});

test('a write made while a transaction is open is not rolled back with it', async () => {
  const db = createLocalDatabase(new SqliteFile().open);
  const failing = db.transaction(async (tx) => {
    await tx.insert(members).values(member('undone'));
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error('stop');
  });
  await Promise.all([expect(failing).rejects.toThrow('stop'), db.insert(members).values(member('kept'))]);
  expect(await idsIn(db)).toEqual(['kept']);
});

test('data from a newer version is left alone', async () => {
  const file = new SqliteFile();
  await (await file.open()).execAsync('pragma user_version = 999');
  await expect(idsIn(createLocalDatabase(file.open))).rejects.toMatchObject({cause: {message: expect.stringContaining('newer version')}});
});
