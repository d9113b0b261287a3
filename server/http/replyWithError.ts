import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {InvalidFields} from './refusals';

/** A failed query quotes its parameters, which may be positions or password hashes; its cause does not. */
export function loggable(error: unknown): {reason: string; stack: string[]} {
  const {message, cause, stack = ''} = error instanceof Error ? error : new Error(String(error));
  return {reason: cause instanceof Error ? cause.message : message, stack: stack.replace(message, '').split('\n').slice(1)};
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof InvalidFields) return reply.code(422).send({errors: error.errors});
  if (error.statusCode === 400) return reply.code(422).send({errors: {body: error.message}});
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    // Closing on a client that is still sending would cut off the answer, and it would take the refusal for a lost network.
    reply.removeHeader('connection');
    return reply.code(413).send({message: `This request can have at most ${request.routeOptions.bodyLimit / 1024} KB`});
  }
  if (error.statusCode && error.statusCode !== 500) return reply.code(error.statusCode).send({message: error.message});
  request.log.error(loggable(error), 'request failed');
  return reply.code(500).send({message: 'Something went wrong on the server'});
}
