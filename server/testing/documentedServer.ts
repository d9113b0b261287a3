import {afterAll} from 'vitest';
import {readSettings} from '../settings';
import {providersOf} from '../socialSignIn/providers';
import {blankImage} from './fixtures';
import {furnish} from './furnish';
import type {SampleRequest, Scene} from './sampleCalls';
import {serverForTests} from './serverForTests';
import {startIssuer} from './startIssuer';

type Operation = {method: string; path: string; operationId: string};

type Raw = {query?: string; headers?: Record<string, string>; payload?: string | Buffer};

/** Unlike encodeURIComponent, this takes lone surrogates. */
const inPath = (id: unknown) => new URLSearchParams({id: String(id)}).toString().slice('id='.length);

/** A server that is called by the operation ids of its own OpenAPI document. */
export async function documentedServer() {
  const issuer = await startIssuer();
  afterAll(issuer.stop);
  const server = await serverForTests({providers: providersOf(readSettings(issuer.settings))});
  const paths: Record<string, Record<string, Operation>> = (await server.asNobody('GET', '/openapi.json')).body.paths;
  const operations = Object.entries(paths)
    .flatMap(([path, calls]) => Object.entries(calls).map(([method, call]) => ({...call, path, method: method.toUpperCase()})));
  const jpeg = await blankImage().jpeg().toBuffer();
  let sent = 0;

  async function newScene(): Promise<Scene> {
    const owner = await server.join();
    return {owner, jpeg, sign: issuer.sign, ...await furnish(owner)};
  }

  /** `raw` replaces the body, and adds to the headers and the address. */
  function send(operationId: string, {id, query = {}, body, file}: SampleRequest, token?: string, raw: Raw = {}) {
    const {method, path} = operations.find((operation) => operation.operationId === operationId)!;
    const form = new FormData();
    if (file) form.set('file', new Blob([new Uint8Array(file)]), 'photo.jpg');
    return server.app.inject({
      method: method as 'GET',
      url: `${path.replace('{id}', inPath(id))}?${new URLSearchParams(query as Record<string, string>)}${raw.query ?? ''}`,
      headers: {...token && {authorization: `Bearer ${token}`}, ...body !== undefined && {'content-type': 'application/json'}, ...raw.headers},
      payload: raw.payload ?? (file ? form : JSON.stringify(body)),
      // Only a label on an injected request. One each, so that the limit on failed sign-ins hides no fault.
      remoteAddress: `127.1.${++sent >> 8}.${sent & 255}`,
    });
  }

  return {...server, operations, newScene, send};
}
