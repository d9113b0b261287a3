import {spliced} from '@journal/core/history/keepIdentity';
import {RouteIndex} from '@journal/core/lines/RouteIndex';
import type {LineQuery} from '../types/LineFinder';
import type {RouteChange, WorkerAnswer, WorkerOrder} from '../types/workerMessages';
import {linesFor} from './linesFor';
import {packLine} from './packedLines';
import {unpackRoutes} from './packedRoutes';

let query: LineQuery = {index: new RouteIndex([])};

const changed = (index: RouteIndex, {at, removedCount, added}: RouteChange): RouteIndex =>
  new RouteIndex(spliced(index.routes, at, removedCount, unpackRoutes(added)), index);

globalThis.onmessage = ({data: {serial, view, routes, choice}}: MessageEvent<WorkerOrder>): void => {
  query = {...query, ...choice, view, index: routes ? changed(query.index, routes) : query.index};
  const found = linesFor(query, () => false);
  // Until the map has a size, there is this much to get on with.
  if (!found) return query.index.decode();
  const answer: WorkerAnswer = {serial, all: found.all.map(packLine), lit: found.lit.map(packLine)};
  globalThis.postMessage(answer, {transfer: [...answer.all, ...answer.lit].map(({degrees}) => degrees.buffer)});
};
