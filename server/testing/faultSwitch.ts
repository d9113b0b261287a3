import {setTimeout as sleep} from 'node:timers/promises';
import {eq} from 'drizzle-orm';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Database} from '../db/database';
import {members} from '../db/schema/members';
import {signedOut} from '../http/refusals';
import type {Fault} from './testApi';

export function installFaultSwitch(app: FastifyInstance, db: Database) {
  let faults: (Fault & {times: number; cleared: AbortController})[] = [];
  const doomedReplies = new WeakSet<FastifyRequest>();

  async function namesOf({memberId, body}: FastifyRequest) {
    if (!memberId) return [(body as {email?: string} | undefined)?.email];
    const [member] = await db.select({email: members.email}).from(members).where(eq(members.id, memberId));
    return [memberId, member?.email];
  }

  function clear(cleared: typeof faults) {
    for (const fault of cleared) fault.cleared.abort();
    faults = faults.filter((fault) => !cleared.includes(fault));
  }

  app.post<{Body: Fault}>('/testing/faults', async ({body}) => {
    faults.push({...body, times: body.times ?? Infinity, cleared: new AbortController()});
    return {};
  });

  app.post<{Body: {member: string}}>('/testing/faults/clear', async ({body}) => {
    clear(faults.filter(({member}) => member === body.member));
    return {};
  });

  app.addHook('preClose', async () => clear(faults));

  app.addHook('preHandler', async (request, reply) => {
    if (faults.length === 0 || !request.url.startsWith('/api/')) return;
    const names = await namesOf(request);
    const called = `${request.method} ${request.url}`;
    const fault = faults.find(({member, call = '', times}) => times > 0 && names.includes(member) && called.includes(call));
    if (!fault) return;
    fault.times--;
    if (fault.mode === 'fail') return reply.code(500).send({message: 'Something went wrong on the server'});
    if (fault.mode === 'unauthorized') throw signedOut();
    if (fault.mode === 'slow') await sleep(fault.delayMs ?? 20_000, undefined, {signal: fault.cleared.signal}).catch(() => {});
    if (fault.mode === 'loseReply') doomedReplies.add(request);
  });

  app.addHook('onSend', async (request) => {
    if (doomedReplies.has(request)) request.socket.destroy();
  });
}
