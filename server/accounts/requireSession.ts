import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Database} from '../db/database';
import {signedOut} from '../http/refusals';
import {memberIdOfToken} from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    memberId: string;
  }
}

/** Spread into a call's schema. Every other call needs a session, so a new one is closed until it says otherwise. */
export const OPEN_TO_ALL = {security: []};

export const tokenOf = (request: FastifyRequest): string => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export function requireSession(api: FastifyInstance, db: Database): void {
  api.decorateRequest('memberId', '');
  api.addHook('onRequest', async (request) => {
    if (request.routeOptions.schema?.security?.length === 0) return;
    const memberId = await memberIdOfToken(db, tokenOf(request));
    if (!memberId) throw signedOut();
    request.memberId = memberId;
  });
}
