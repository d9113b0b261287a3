import type {FastifyBaseLogger} from 'fastify';
import {loggable} from './http/replyWithError';
import {sweepMedia} from './media/sweepMedia';
import type {OpenStores} from './openStores';

export const UPKEEP_INTERVAL_MS = 15 * 60_000;
const ROUNDS_PER_SWEEP = 24;

/** Vacuums and sweeps in the background. The returned function stops it, after the round that is under way. */
export function startUpkeep(stores: OpenStores, log: Pick<FastifyBaseLogger, 'error'>): () => Promise<void> {
  let rounds = 0;
  let latest = Promise.resolve();
  const timer = setInterval(() => {
    latest = latest.then(async () => {
      await stores.tidy?.();
      if (rounds++ % ROUNDS_PER_SWEEP === 0) await sweepMedia(stores, Date.now());
    }).catch((error) => log.error(loggable(error), 'upkeep failed'));
  }, UPKEEP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return latest;
  };
}
