import {differenceOf} from '@journal/core/history/keepIdentity';
import type {Route} from '@journal/core/lines/route';
import type {FoundLines, LineFinder, LineOrder} from '../types/LineFinder';
import type {RouteChange, WorkerAnswer, WorkerOrder} from '../types/workerMessages';
import {findInSlices} from './findInSlices';
import {unpackLines} from './packedLines';
import {packRoutes} from './packedRoutes';

function changeBetween(before: readonly Route[], after: readonly Route[]): RouteChange {
  const {at, removed, added} = differenceOf(before, after, (a, b) => a.id === b.id && a.line === b.line);
  return {at, removedCount: removed.length, added: packRoutes(added)};
}

/** Works on a thread of its own, which has its own copy of the routes. */
export function findInWorker(worker: Worker): LineFinder {
  let last: LineOrder | undefined;
  let serial = 0;
  let shown: FoundLines = {all: [], lit: []};
  let offlineFinder: LineFinder | undefined;

  worker.onmessage = ({data}: MessageEvent<WorkerAnswer>): void => {
    if (data.serial === serial) last?.onFound(shown = {all: unpackLines(data.all, shown.all), lit: unpackLines(data.lit, shown.lit)});
  };
  // The worker's script cannot be fetched while the server is out of reach.
  worker.onerror = (): void => {
    offlineFinder ??= findInSlices();
    if (last) offlineFinder.find(last);
  };

  return {
    find(order) {
      if (offlineFinder) return offlineFinder.find(last = order);
      const {index, view, types, ids} = order;
      worker.postMessage({
        serial: ++serial,
        view,
        routes: index === last?.index ? undefined : changeBetween(last?.index.routes ?? [], index.routes),
        choice: types === last?.types && ids === last?.ids ? undefined : {types, ids},
      } satisfies WorkerOrder);
      last = order;
    },
    stop() {
      worker.terminate();
      offlineFinder?.stop();
    },
  };
}
