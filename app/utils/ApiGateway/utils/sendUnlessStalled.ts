import {RequestFailure} from '../RequestFailure';
import type {Reply, Transport} from '../types/Transport';

const STALL_MS = 15_000;

/** Gives up after 15 s without progress, so a long upload on a slow network still finishes. */
export async function sendUnlessStalled(
  transport: Transport,
  call: Omit<Parameters<Transport>[0], 'onProgress'>,
): Promise<Reply> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, STALL_MS);
  const onProgress = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abort, STALL_MS);
  };
  call.signal.addEventListener('abort', abort);
  try {
    return await transport({...call, signal: controller.signal, onProgress});
  } catch {
    const isStalled = controller.signal.aborted;
    throw new RequestFailure(isStalled ? 'The server took too long to answer.' : "Couldn't reach the server. Check your connection.", 0);
  } finally {
    clearTimeout(timer);
  }
}
