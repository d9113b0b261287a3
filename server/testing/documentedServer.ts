import {afterAll} from 'vitest';
import {readSettings} from '../settings';
import {providersOf} from '../socialSignIn/providers';
import {blankImage, formOf} from './fixtures';
import {furnish} from './furnish';
import {addressOf, operationsAt} from './operations';
import type {SampleRequest, Scene} from './sampleCalls';
import {serverForTests} from './serverForTests';
import {startIssuer} from './startIssuer';

type Raw = {query?: string; headers?: Record<string, string>; payload?: string | Buffer};

/** A server that is called by the operation ids of its own OpenAPI document. */
export async function documentedServer() {
  const issuer = await startIssuer();
  afterAll(issuer.stop);
  const server = await serverForTests({providers: providersOf(readSettings(issuer.settings))});
  const operations = await operationsAt(server.url);
  const jpeg = await blankImage().jpeg().toBuffer();
  let sent = 0;

  async function newScene(): Promise<Scene> {
    const owner = await server.join();
    return {owner, jpeg, sign: issuer.sign, ...await furnish(owner)};
  }

  /** `raw` replaces the body, and adds to the headers and the address. */
  function send(operationId: string, request: SampleRequest, token?: string, raw: Raw = {}) {
    const {body, file} = request;
    const operation = operations.find((known) => known.operationId === operationId)!;
    return server.app.inject({
      method: operation.method as 'GET',
      url: addressOf(operation, request) + (raw.query ?? ''),
      headers: {...token && {authorization: `Bearer ${token}`}, ...body !== undefined && {'content-type': 'application/json'}, ...raw.headers},
      payload: raw.payload ?? (file ? formOf(file) : JSON.stringify(body)),
      // Only a label on an injected request. One each, so that the limit on failed sign-ins hides no fault.
      remoteAddress: `127.1.${++sent >> 8}.${sent & 255}`,
    });
  }

  return {...server, operations, newScene, send};
}
