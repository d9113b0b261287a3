// The product in a data folder of its own, with a generated member and a few more to follow.
import {memberIdOfEmail, registerMember} from '@journal/server/accounts/passwords';
import {editAccount} from '@journal/server/accounts/accountQueries';
import {importEntries} from '@journal/server/entries/importEntries';
import type {OpenStores} from '@journal/server/openStores';
import {runServer} from '@journal/server/runServer';
import {readSettings} from '@journal/server/settings';
import {runCommand} from '@journal/server/StartupError';
import {addSampleMembers} from './demo/addSampleMembers';
import {generateHistory} from './demo/generateHistory';
import {HOME_ORIGIN} from './demo/planHabits';

const DEMO_DIR = 'demo-data';
const OUTINGS = 1500;
const HOME_IN_PERTH = {...HOME_ORIGIN, cityId: 2063523};
const SIGN_IN = {email: 'demo@example.com', password: 'ten-years-of-walks'};

async function seedOnce({db, files, tidy}: OpenStores): Promise<void> {
  if (await memberIdOfEmail(db, SIGN_IN.email)) return;
  console.log('Generating the demo history...');
  // One transaction, so that an interrupted run is made again whole.
  await db.transaction(async (tx) => {
    const memberId = await registerMember(tx, SIGN_IN);
    const account = {displayName: 'Demo member', home: HOME_IN_PERTH, onboardingDone: true, tourDone: true, menuGolf: true};
    await editAccount({db: tx, files}, memberId, account);
    await importEntries(tx, memberId, generateHistory({outings: OUTINGS}));
    await addSampleMembers({db: tx, files}, memberId);
  });
  await tidy?.();
}

await runCommand(async () => {
  const {url} = await runServer(readSettings({...process.env, DATA_DIR: DEMO_DIR, DATABASE_URL: undefined}), seedOnce);
  console.log(`The demo is running at ${url}\n\n  E-mail    ${SIGN_IN.email}\n  Password  ${SIGN_IN.password}\n`);
  console.log(`To start afresh, stop it and delete ${DEMO_DIR}/.`);
});
