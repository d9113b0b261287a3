import {createInterface} from 'node:readline';
import {StartupError} from '../StartupError';

/** Asks twice at a terminal, without showing what is typed. From a pipe it takes the first line. */
export async function askForPassword(): Promise<string> {
  const {isTTY} = process.stdin;
  // With no output to echo to, readline only edits the line.
  const reader = createInterface({input: process.stdin, terminal: isTTY === true, historySize: 0});
  const lines = reader[Symbol.asyncIterator]();

  async function ask(prompt: string): Promise<string> {
    if (isTTY) process.stderr.write(prompt);
    const {done, value} = await lines.next();
    if (isTTY) process.stderr.write('\n');
    if (done) throw new StartupError('No password was given, so nothing was changed.');
    return value;
  }

  try {
    const password = await ask('New password: ');
    if (isTTY && await ask('Once more: ') !== password) throw new StartupError('The two passwords differ, so nothing was changed.');
    return password;
  } finally {
    reader.close();
  }
}
