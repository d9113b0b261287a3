import fc from 'fast-check';
import {expect, test} from 'vitest';
import {advanceSnapshot} from './advanceSnapshot';
import {newestFirst} from './historyOrder';
import {NO_RECORDS} from './historyView';
import {layOverPending} from './layOverPending';
import {deletionInPlaceOf, nextToSend, remainderOf} from './queueRules';

const entry = (id, startedAt = '2026-01-01T09:00:00Z', note = '') => ({id, type: 'shave', startedAt, note});
const queueOf = (...changes) =>
  changes.map(([targetId, change, state], seq) => ({seq, targetId, change, refusal: null, isDelivered: false, ...state}));
const NO_CHANGES = {items: [], savedRoutes: [], exercises: [], deletedIds: [], version: '2'};
const save = (saved) => [saved.id, {kind: 'saveEntry', entry: saved}];
const edit = (id, note) => [id, {kind: 'editEntry', edit: {note}}];

test('pending entries take their place by instant, whatever their offset', () => {
  const records = {...NO_RECORDS, entries: [entry('utc')]};
  const queue = queueOf(save(entry('earlier', '2026-01-01T10:00:00+02:00')), save(entry('later', '2026-01-01T05:00:00-05:00')));
  expect(layOverPending(records, queue, NO_RECORDS).entries.map(({id}) => id)).toEqual(['later', 'utc', 'earlier']);
});

test("a queued save does not hide the server's later edit, and an edit revives nothing", () => {
  const records = {...NO_RECORDS, entries: [entry('a', undefined, 'Edited elsewhere')]};
  expect(layOverPending(records, queueOf(save(entry('a')), edit('gone', 'x')), NO_RECORDS).entries).toMatchObject([{note: 'Edited elsewhere'}]);
});

test('changes that say nothing new keep the same lists', () => {
  const snapshot = {...NO_RECORDS, entries: [entry('a')], version: '1'};
  const advanced = advanceSnapshot(snapshot, {...NO_CHANGES, items: [entry('a')], deletedIds: ['unknown']});
  for (const list of Object.keys(NO_RECORDS)) expect(advanced[list]).toBe(snapshot[list]);
});

test('any changes give the list that sorting afresh would, made of the old objects wherever they say the same', () => {
  const id = fc.constantFrom(...'abcdefghijkl');
  const anyEntry = fc.tuple(id, fc.constantFrom('09:00:00Z', '11:00:00+02:00', '10:00:00Z', '01:00:00-05:00'), fc.constantFrom('', 'x'))
    .map(([entryId, time, note]) => entry(entryId, `2026-01-01T${time}`, note));
  const someEntries = fc.uniqueArray(anyEntry, {selector: (item) => item.id});
  fc.assert(fc.property(someEntries, someEntries, fc.array(id, {maxLength: 3}), (known, items, deletedIds) => {
    const {entries} = advanceSnapshot({...NO_RECORDS, entries: newestFirst(known), version: '1'}, {...NO_CHANGES, items, deletedIds});
    const latest = new Map([...known, ...items].map((item) => [item.id, item]));
    expect(entries).toEqual(newestFirst([...latest.values()].filter((item) => !deletedIds.includes(item.id))));
    const unchanged = known.filter((old) => entries.some((item) => JSON.stringify(item) === JSON.stringify(old)));
    expect(unchanged.filter((old) => !entries.includes(old))).toEqual([]);
  }), {seed: 1, numRuns: 500});
});

test('a change waits only for the save of its own target', () => {
  const queue = queueOf([...save(entry('a')), {refusal: 'No'}], edit('a', 'x'), [...edit('b', 'x'), {refusal: 'No'}], edit('b', 'y'), edit('c', 'z'));
  expect(nextToSend(queue, new Map()).seq).toBe(3);
  expect(nextToSend(queue, new Map([[3, 1]])).seq).toBe(4);
});

test('a later edit takes its fields from an earlier one, and a deletion leaves nothing to send', () => {
  const both = {kind: 'editEntry', edit: {note: 'a', isPublic: true}};
  expect(remainderOf(both, edit('a', 'b')[1])).toEqual({kind: 'editEntry', edit: {isPublic: true}});
  expect(remainderOf(edit('a', 'b')[1], both)).toBeNull();
  expect(remainderOf(save(entry('a'))[1], {kind: 'deleteEntry'})).toBeNull();
});

test('a 404 ends an edit but never a save', () => {
  expect(deletionInPlaceOf({kind: 'renameRoute'}, 404)).toEqual({kind: 'deleteRoute'});
  expect(deletionInPlaceOf({kind: 'saveEntry'}, 404)).toBeNull();
  expect(deletionInPlaceOf({kind: 'saveEntry'}, 410)).toEqual({kind: 'deleteEntry'});
});
