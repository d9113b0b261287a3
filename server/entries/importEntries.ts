import {setImmediate as yieldToCalls} from 'node:timers/promises';
import {completeEntry} from '@journal/core/entries/completeEntry';
import type {FullEntry, NewEntry} from '@journal/core/entries/entrySchemas';
import {withMemberLocked} from '../accounts/withMemberLocked';
import type {Database} from '../db/database';
import {insertEntries} from './insertEntries';

const BATCH_SIZE = 100;

/** Adds a whole history of valid entries that are known to be new, much faster than saving each. */
export async function importEntries(db: Database, memberId: string, history: Iterable<NewEntry>): Promise<void> {
  const batch: FullEntry[] = [];
  const flush = (): Promise<void> => withMemberLocked(db, memberId, (tx, member) => insertEntries(tx, member, batch.splice(0)));
  for (const entry of history) {
    if (batch.push(completeEntry(entry).full) === BATCH_SIZE) await flush().then(yieldToCalls);
  }
  await flush();
}
