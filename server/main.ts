import {runServer} from './runServer';
import {readSettings} from './settings';
import {runCommand} from './StartupError';

await runCommand(async () => {
  const {url} = await runServer(readSettings(process.env));
  console.log(`Activity Tracking Social is running at ${url}`);
});
