import {callerAt} from './fixtures';
import type {SampleRequest} from './sampleCalls';

export type Operation = {method: string; path: string; operationId: string};

/** The calls in a server's own OpenAPI document. */
export async function operationsAt(serverUrl: string): Promise<Operation[]> {
  const paths: Record<string, Record<string, Operation>> = (await callerAt(serverUrl)('GET', '/openapi.json')).body.paths;
  return Object.entries(paths)
    .flatMap(([path, calls]) => Object.entries(calls).map(([method, call]) => ({...call, path, method: method.toUpperCase()})));
}

/** Unlike encodeURIComponent, this takes lone surrogates. */
const inPath = (id: unknown) => new URLSearchParams({id: String(id)}).toString().slice('id='.length);

export const addressOf = ({path}: Operation, {id, query = {}}: SampleRequest) =>
  `${path.replace('{id}', inPath(id))}?${new URLSearchParams(query as Record<string, string>)}`;
