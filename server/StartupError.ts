import {loggable} from './http/replyWithError';

/** A fault that the operator can mend, so it is printed without a stack. */
export class StartupError extends Error {}

export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    const {reason, stack} = loggable(error);
    // The system's own errors, such as a full disk, name their cause and path too.
    const isMendable = error instanceof StartupError || (error instanceof Error && 'syscall' in error);
    console.error([reason, ...isMendable ? [] : stack].join('\n'));
    process.exit(1);
  }
}
