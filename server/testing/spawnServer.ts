import {type ChildProcessWithoutNullStreams, spawn} from 'node:child_process';
import {once} from 'node:events';

/** Runs a server script, such as server/testing/serve.ts, on a free port. */
export const spawnServer = (script: string, env: Record<string, string> = {}) =>
  untilServing(spawn(process.execPath, ['--import', 'tsx', script], {env: {...process.env, PORT: '0', ...env}}));

/** Waits until a server's process prints its URL. Rejects with its output if it exits first. */
export async function untilServing(child: ChildProcessWithoutNullStreams) {
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const [, printed] = /(http:\/\/[\w.]+:\d+)\s/.exec(output) ?? [];
        if (printed) resolve(printed);
      });
    }
    exited.then(([code]) => reject(new Error(`The server exited with ${code}: ${output}`)), reject);
  });

  /** Resolves with the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return (await exited)[0];
  }

  return {url, pid: child.pid!, stop, output: () => output};
}
