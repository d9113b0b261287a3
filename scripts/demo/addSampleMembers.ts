import {randomUUID} from 'node:crypto';
import type {EntryType} from '@journal/core/entries/entryKinds';
import {editAccount} from '@journal/server/accounts/accountQueries';
import {registerMember} from '@journal/server/accounts/passwords';
import {importEntries} from '@journal/server/entries/importEntries';
import type {OpenStores} from '@journal/server/openStores';
import {follow} from '@journal/server/people/peopleQueries';
import {generateHistory} from './generateHistory';

const OUTINGS_TO_CHOOSE_FROM = 120;
const SAMPLES: {displayName: string; type: EntryType; isFollowed: boolean}[] = [
  {displayName: 'Sample walker', type: 'walk', isFollowed: true},
  {displayName: 'Sample runner', type: 'run', isFollowed: true},
  {displayName: 'Sample cyclist', type: 'bike', isFollowed: false},
  {displayName: 'Sample lifter', type: 'gym', isFollowed: false},
];

/** Generated members with public entries of one kind each. All follow the demo member, who follows some back. Nobody knows their passwords. */
export async function addSampleMembers({db, files}: Pick<OpenStores, 'db' | 'files'>, demoMemberId: string): Promise<void> {
  for (const [index, {displayName, type, isFollowed}] of SAMPLES.entries()) {
    const id = await registerMember(db, {email: `sample-${type}@example.com`, password: randomUUID()});
    await editAccount({db, files}, id, {displayName});
    // The demo member has seed 1, and one seed gives the same entry ids.
    const history = [...generateHistory({outings: OUTINGS_TO_CHOOSE_FROM, seed: index + 2})];
    await importEntries(db, id, history.filter((entry) => entry.type === type).map((entry) => ({...entry, isPublic: true})));
    await follow(db, id, demoMemberId);
    if (isFollowed) await follow(db, demoMemberId, id);
  }
}
