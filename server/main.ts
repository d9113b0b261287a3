import {Command} from 'commander';
import {description, name, version} from '../package.json';
import {backUp, restore} from './commands/backupCommands';
import {resetPassword} from './commands/resetPassword';
import {runServer} from './runServer';
import {readSettings, type Settings} from './settings';
import {runCommand} from './StartupError';

const USAGE_EXIT_CODE = 2;

const SETTINGS_HELP = `
Settings are environment variables. The main ones:
  PORT          3000 by default
  HOST          127.0.0.1 by default; 0.0.0.0 serves other machines too
  DATA_DIR      photos and the embedded database; ./data by default
  DATABASE_URL  a PostgreSQL database to use in place of the embedded one

docs/self-hosting.md, in the package, has the rest.`;

async function serve(settings: Settings): Promise<void> {
  const {url} = await runServer(settings);
  console.log(`Activity Tracking Social is running at ${url}`);
}

const withSettings = (command: (settings: Settings, argument: string) => Promise<void>) =>
  (argument: string): Promise<void> => command(readSettings(process.env), argument);

const program = new Command(name)
  .description(description)
  .version(version)
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError('Add --help for the usage.')
  .exitOverride(({exitCode}) => process.exit(exitCode && USAGE_EXIT_CODE));

program.command('serve').description('serve the API and the web app (the default)').action(withSettings(serve));
program.command('reset-password <email>').description("ask for a member's new password, and sign them out").action(withSettings(resetPassword));
program.command('backup <file>').description('write the database and photos to a new .tar.gz').action(withSettings(backUp));
program.command('restore <file>').description('fill an empty install from a backup').action(withSettings(restore));

// As commander's default command, serve would be handed every misspelt one.
const args = process.argv.slice(2);
await runCommand(() => program.parseAsync(args.length ? args : ['serve'], {from: 'user'}));
