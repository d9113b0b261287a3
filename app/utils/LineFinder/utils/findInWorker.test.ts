import {outlineTrack} from '@journal/core/lines/outlineTrack';
import {RouteIndex} from '@journal/core/lines/RouteIndex';
import {findInWorker} from './findInWorker';
import {unpackRoutes} from './packedRoutes';

const view = {lat: 10, lng: 10, zoom: 14, width: 390, height: 844};
const routeAt = (lat, type) => ({id: type, type, note: 'not for the worker', line: outlineTrack([[{lat, lng: 9.995}, {lat, lng: 10.005}]])});
const index = new RouteIndex([routeAt(10, 'walk'), routeAt(10.002, 'run')]);
const shapesOf = (lines) => lines.map(({kind, points}) => ({kind, points}));

/** A fresh copy of the worker's own script, run in this thread when `deliver` is called. */
function start() {
  jest.isolateModules(() => jest.requireActual('./lineWorker'));
  const sent = [];
  const worker = {postMessage: (data) => sent.push(data), terminate: jest.fn()};
  globalThis.postMessage = (data) => worker.onmessage({data});
  const finder = findInWorker(worker);
  const onFound = jest.fn();
  return {
    worker,
    sent,
    onFound,
    find: (query) => finder.find({index, view, onFound, ...query}),
    deliver() {
      for (const data of sent.splice(0)) globalThis.onmessage({data});
      return onFound.mock.lastCall?.[0];
    },
  };
}

test('finds what the index finds, through changes of filter, choice and routes', () => {
  const {find, deliver} = start();
  const ids = new Set(['run']);
  for (const query of [{}, {ids}, {ids, types: new Set(['walk'])}, {}, {index: new RouteIndex([routeAt(10.001, 'bike')])}]) {
    find(query);
    const {all, lit} = deliver();
    expect(all.length).toBeGreaterThan(0);
    expect(shapesOf(all)).toEqual(shapesOf((query.index ?? index).linesIn(view, {types: query.types})));
    expect(shapesOf(lit)).toEqual(query.ids ? shapesOf(index.linesIn(view, query)) : []);
  }
});

test('a pan sends only the view, and keeps the lines that stay', () => {
  const {find, deliver, sent} = start();
  find({view: undefined});
  expect(unpackRoutes(sent[0].routes.added)).toEqual(index.routes.map(({id, type, line}) => ({id, type, line})));
  expect(deliver()).toBeUndefined();
  find({});
  const {all: [first]} = deliver();

  const panned = {...view, lat: 10.0001};
  find({view: panned});
  expect(sent).toEqual([{serial: 3, view: panned}]);
  expect(deliver().all[0]).toBe(first);
});

test('a save sends only the new route, and a deletion none', () => {
  const {find, deliver, sent} = start();
  const [walk, run] = index.routes;
  const bike = routeAt(10.001, 'bike');
  for (const [routes, sentIds] of [[[walk, run], ['walk', 'run']], [[walk, bike, run], ['bike']], [[bike, run], []], [[bike], []], [[], []]]) {
    find({index: new RouteIndex(routes)});
    expect(unpackRoutes(sent[0].routes.added).map(({id}) => id)).toEqual(sentIds);
    expect(shapesOf(deliver().all)).toEqual(shapesOf(new RouteIndex(routes).linesIn(view)));
  }
});

test('an answer to an earlier order is never shown', () => {
  const {find, deliver, onFound} = start();
  find({});
  find({types: new Set(['run'])});
  expect(new Set(deliver().all.map(({kind}) => kind))).toEqual(new Set(['run']));
  expect(onFound).toHaveBeenCalledTimes(1);
});

test('lines are still found when the worker cannot start', () => {
  jest.useFakeTimers();
  const {find, worker, onFound} = start();
  find({});
  worker.onerror();
  expect(onFound).toHaveBeenLastCalledWith({all: index.linesIn(view), lit: []});
  find({types: new Set()});
  expect(onFound).toHaveBeenLastCalledWith({all: [], lit: []});
  jest.useRealTimers();
});
