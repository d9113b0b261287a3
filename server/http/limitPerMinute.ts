import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {Refusal} from './refusals';

type Gate = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** An allowance for each address. Both gates answer 429 once it is used up; only `spend` uses it. */
export function limitPerMinute(app: FastifyInstance, max: number, nouns: string): {check: Gate; spend: Gate} {
  const limiter = app.createRateLimit({max, timeWindow: 60_000});
  const gate = (increment: boolean): Gate => async (request, reply) => {
    const state = await limiter(request, {increment});
    if (state.isAllowed || (increment ? !state.isExceeded : state.remaining > 0)) return;
    reply.header('retry-after', state.ttlInSeconds);
    throw new Refusal(429, `At most ${max} ${nouns} a minute are allowed. Try again in a minute.`);
  };
  return {check: gate(false), spend: gate(true)};
}
