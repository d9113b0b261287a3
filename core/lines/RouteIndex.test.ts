import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {fromScreen, toScreen} from '../geo/mercator';
import {decodeLine} from './decodeLine';
import {outlineTrack} from './outlineTrack';
import {RouteIndex} from './RouteIndex';
import {squaredDistanceToEdge} from './squaredDistanceToEdge';
import {busiestStart, routesFromOneDoor} from './testing/sampleRoutes';

const view = {lat: 48.1, lng: 11.5, zoom: 15, width: 390, height: 844};
const at = (x, y, on = view) => fromScreen({x, y}, on);
const routeThrough = (id, type, ...segments) => ({id, type, line: outlineTrack(segments.map((points) => points.map(([x, y]) => at(x, y))))});
const across = (id, y, type = 'walk') => routeThrough(id, type, [[100, y], [200, y]]);
const idsOf = (items) => items.map(({id}) => id);
const pointCount = (lines) => lines.flatMap(({points}) => points).length;

const history = routesFromOneDoor(400);
const home = {...view, ...busiestStart(history), zoom: 14};

describe('what is mounted', () => {
  test('a repeat adds nothing, unless it is of another kind', () => {
    const once = new RouteIndex([across('a', 400)]).linesIn(view);
    const repeated = new RouteIndex([across('a', 400), across('b', 400), across('c', 400, 'run'), across('d', 400, 'saved')]).linesIn(view);
    expect(repeated.filter(({kind}) => kind === 'walk').map(({points}) => points)).toEqual(once.map(({points}) => points));
    expect([...new Set(repeated.map(({kind}) => kind))]).toEqual(['saved', 'walk', 'run']);
  });

  test('routes off screen or under their pin are left out, but a small saved route has no pin', () => {
    const small = (type) => routeThrough('small', type, [[100, 400], [110, 400]]);
    expect(new RouteIndex([across('far', 2000), small('walk')]).linesIn(view)).toEqual([]);
    expect(new RouteIndex([small('saved')]).linesIn(view)).not.toEqual([]);
  });

  test('nothing is drawn across a pause', () => {
    const lines = new RouteIndex([routeThrough('a', 'run', [[50, 400], [150, 400]], [[200, 400], [300, 400]])]).linesIn(view);
    const sides = lines.map(({points}) => [...new Set(points.map((point) => toScreen(point, view).x < 175))]);
    expect(new Set(sides.map(String))).toEqual(new Set(['true', 'false']));
  });

  test('a line has fewer points from further away', () => {
    const index = new RouteIndex(history.filter(({type}) => type === 'kayak').slice(0, 1));
    const [far, near] = [11, 14].map((zoom) => pointCount(index.linesIn({...home, lat: -31.92, lng: 115.805, zoom})));
    expect(far).toBeGreaterThan(5);
    expect(far).toBeLessThan(near);
  });

  test('a dashed line does not retrace itself', () => {
    const lines = new RouteIndex([across('a', 400, 'saved'), routeThrough('b', 'saved', [[150, 350], [150, 450]])]).linesIn(view);
    const lengthPx = lines.flatMap(({points}) => points.slice(1).map((point, index) => [toScreen(point, view), toScreen(points[index], view)]))
      .reduce((sum, [a, b]) => sum + Math.hypot(a.x - b.x, a.y - b.y), 0);
    expect(lengthPx).toBeCloseTo(200, -1);
  });

  test('no line crosses the date line, and both sides show', () => {
    const index = new RouteIndex([{id: 'a', type: 'kayak', line: outlineTrack([[{lat: -17, lng: 179.99}, {lat: -17, lng: -179.99}]])}]);
    const lines = index.linesIn({...view, lat: -17, lng: 180, zoom: 13});
    expect(lines.map(({points}) => [...new Set(points.map(({lng}) => Math.sign(lng)))])).toEqual([[-1], [1]]);
    expect(index.linesIn({...view, lat: -17, lng: 0, zoom: 13})).toEqual([]);
    expect(index.cornersOf().every(({lng}) => Math.abs(lng) > 179.9)).toBe(true);
  });

  test('empty lines, single points, the poles and broken views give nothing', () => {
    const lines = [[], outlineTrack([[view]]), outlineTrack([[{lat: 90, lng: 0}, {lat: 90, lng: 10}]])];
    const index = new RouteIndex(lines.map((line, id) => ({id: String(id), type: 'walk', line})));
    for (const odd of [view, {...view, zoom: 0}, {...view, zoom: NaN}, {...view, zoom: Infinity}, {...view, width: 0, height: -5}]) {
      expect(index.linesIn(odd)).toEqual([]);
    }
    expect(index.routesAt(view, 15)).toEqual([]);
  });
});

describe('lines keep their identity', () => {
  const index = new RouteIndex(history);
  const lines = index.linesIn(home);
  const shared = (others) => others.filter((line) => lines.includes(line));

  test('through a pan or a slight zoom, in the same order', () => {
    const moved = index.linesIn({...home, ...at(230, 450, home), zoom: 14.2});
    expect(shared(moved).length).toBeGreaterThan(0.7 * moved.length);
    expect(idsOf(shared(moved))).toEqual(idsOf(lines).filter((id) => idsOf(moved).includes(id)));
    expect(new Set(idsOf(lines)).size).toBe(lines.length);
  });

  test('through a filter', () => {
    const runs = index.linesIn(home, {types: new Set(['run'])});
    expect(shared(runs)).toEqual(lines.filter(({kind}) => kind === 'run'));
    expect(shared(runs)).toHaveLength(runs.length);
  });

  test('through a sync that adds an entry, which shows, and its deletion', () => {
    const added = {id: 'new', type: 'walk', line: outlineTrack([[at(10, 10, home), at(300, 700, home)]])};
    const grown = new RouteIndex([added, ...structuredClone(history)], index);
    expect(shared(grown.linesIn(home))).toHaveLength(lines.length);
    expect(grown.linesIn(home).length).toBeGreaterThan(lines.length);
    expect(idsOf(new RouteIndex(history, grown).linesIn(home))).toEqual(idsOf(lines));
  });

  test('in the other kinds, when an older entry is deleted', () => {
    const rest = history.filter((route) => route !== history.find(({type}) => type === 'run'));
    const after = new RouteIndex(rest, index).linesIn(home);
    expect(shared(after)).toEqual(lines.filter(({kind}) => kind !== 'run'));
    expect(after.map(({points}) => points)).toEqual(new RouteIndex(rest).linesIn(home).map(({points}) => points));
  });
});

test('chosen routes are drawn alone, under ids of their own, also where they repeat another', () => {
  const index = new RouteIndex([across('a', 400), across('b', 400), across('c', 500)]);
  const choice = {ids: new Set(['b'])};
  const lit = index.linesIn(view, choice);
  expect([...new Set(lit.flatMap(({points}) => points.map((point) => Math.round(toScreen(point, view).y / 10))))]).toEqual([40]);
  expect(idsOf(index.linesIn(view))).not.toContain(lit[0].id);
  expect(index.cornersOf(choice).map((corner) => Math.round(toScreen(corner, view).x))).toEqual([100, 200]);
  expect(new RouteIndex([across('a', 400)], index).linesIn(view, choice)).toEqual([]);
});

describe('a press', () => {
  test('finds every route under it, mounted or not, and a near miss only when there is none', () => {
    const index = new RouteIndex([across('a', 400), across('b', 400), across('c', 400, 'run'), across('d', 418)]);
    expect(idsOf(index.routesAt(at(150, 400), 15))).toEqual(['a', 'b', 'c']);
    expect(idsOf(index.routesAt(at(150, 400), 15, new Set(['run'])))).toEqual(['c']);
    expect(idsOf(index.routesAt(at(150, 438), 15))).toEqual(['d']);
    expect(index.routesAt(at(150, 445), 15)).toEqual([]);
  });

  test('agrees with measuring to every edge', () => {
    const index = new RouteIndex(history);
    fc.assert(fc.property(fc.integer({min: 0, max: 390}), fc.integer({min: 0, max: 844}), (x, y) => {
      const within = (px) => history.filter(({line}) => decodeLine(line).some((segment) => segment.slice(1).some((point, before) => {
        const [a, b] = [toScreen(segment[before], home), toScreen(point, home)];
        return squaredDistanceToEdge(x - a.x, y - a.y, b.x - a.x, b.y - a.y) <= px * px;
      })));
      const under = within(12);
      expect(idsOf(index.routesAt(at(x, y, home), home.zoom))).toEqual(idsOf(under.length ? under : within(22)));
    }), {seed: 1, numRuns: 30});
  });
});
