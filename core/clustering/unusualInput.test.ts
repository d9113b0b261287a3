import {describe, expect, it} from 'vitest';
import {buildPinIndex} from './buildPinIndex';
import {planTap} from './planTap';
import {referencePins} from './testing/referencePins';
import {allPins, HOME, memberIdsByPin, PHONE, shifted, toStarts} from './testing/scenes';

const counts = (pins) => pins.map(({count}) => count);
const lattice = (side, stepPx, zoom) =>
  Array.from({length: side * side}, (_, i) => shifted(HOME, i % side * stepPx, Math.floor(i / side) * stepPx, zoom));

describe('rule 6', () => {
  it('has no pins for no starts', () => {
    expect(allPins(buildPinIndex([]), 3)).toEqual([]);
  });

  it.each([HOME, {lat: 0, lng: 0}, {lat: 90, lng: 180}, {lat: -90, lng: -180}])('shows one start at %o at every zoom', (place) => {
    const index = buildPinIndex(toStarts([place]));
    const typeCounts = {walk: 1, run: 0, bike: 0, kayak: 0, wheelchair: 0, golf: 0};
    for (const zoom of [0, 9.5, 21]) {
      expect(index.pinsIn({...place, zoom, ...PHONE})).toEqual([{id: 's0', ...place, count: 1, typeCounts}]);
    }
  });

  it('makes one pin of 10,000 identical starts, and lists them on a tap', () => {
    const index = buildPinIndex(toStarts(Array(10_000).fill(HOME)));
    const view = {...HOME, zoom: 4, ...PHONE};
    expect(counts(allPins(index, 21))).toEqual([10_000]);
    expect(planTap(index, index.pinsIn(view)[0], view)).toMatchObject({view: {zoom: 19}, fan: [], list: true});
  });

  it('merges across the date line, and finds pins from either side of it', () => {
    const index = buildPinIndex(toStarts([179.999, 180, -180, -179.999].map((lng) => ({lat: -17, lng}))));
    for (const lng of [180, -180, 179.9995, 540]) {
      expect(counts(index.pinsIn({lat: -17, lng, zoom: 10, ...PHONE}))).toEqual([4]);
      expect(counts(index.pinsIn({lat: -17, lng, zoom: 17, ...PHONE})).sort()).toEqual([1, 1, 2]);
    }
  });

  it('gives each pin once to a view wider than the world', () => {
    const index = buildPinIndex(toStarts([-170, 0, 100].map((lng) => ({lat: 0, lng}))));
    expect(counts(index.pinsIn({lat: 0, lng: 77, zoom: 0, width: 2_000, height: 900}))).toEqual([1, 1, 1]);
  });

  it('stands starts beyond the edge of the map on that edge', () => {
    expect(counts(allPins(buildPinIndex(toStarts([90, 89, 86, -90].map((lat) => ({lat, lng: 5})))), 21))).toEqual([3, 1]);
  });

  it('merges a lattice in which every start gains many neighbours at once', () => {
    const starts = toStarts(lattice(20, 41, 17));
    expect(memberIdsByPin(buildPinIndex(starts), 15.2)).toEqual(referencePins(starts, 15.2));
  });
});

describe('bad input', () => {
  const invalid = [
    {lat: NaN, lng: 0}, {lat: 0, lng: Infinity}, {lat: 91, lng: 0}, {lat: 0, lng: -181}, {lat: null, lng: null}, {lat: '1', lng: '2'}, {},
  ];

  it.each(invalid)('leaves out a start at %o', (place) => {
    const starts = toStarts([HOME, place, HOME]);
    const index = buildPinIndex(starts);
    expect(memberIdsByPin(index, 0)).toEqual({s0: ['s0', 's2']});
    expect(index.pinHolding(starts[1], 5)).toBeUndefined();
  });

  it.each([
    {width: 0}, {height: 0}, {width: -390}, {height: NaN}, {zoom: NaN}, {lat: NaN}, {lng: NaN}, {lng: Infinity},
  ])('has no pins for a view with %o', (fault) => {
    expect(buildPinIndex(toStarts([HOME])).pinsIn({...HOME, zoom: 12, ...PHONE, ...fault})).toEqual([]);
  });

  it.each([[-3, 0], [-Infinity, 0], [25, 21], [Infinity, 21]])('treats zoom %d as %d', (zoom, nearest) => {
    const index = buildPinIndex(toStarts(lattice(5, 30, 21)));
    expect(index.pinsIn({...HOME, zoom, ...PHONE})).toEqual(index.pinsIn({...HOME, zoom: nearest, ...PHONE}));
  });

  it.each([
    {width: 0, height: 0}, {width: -390}, {height: NaN}, {zoom: NaN}, {zoom: Infinity},
  ])('plans a real camera for a tap in a view with %o', (fault) => {
    const index = buildPinIndex(toStarts([HOME, HOME, shifted(HOME, 9, 9, 12)]));
    const {view, fan} = planTap(index, allPins(index, 12)[0], {...HOME, zoom: 12, ...PHONE, ...fault});
    expect([view, ...fan].flatMap(({lat, lng}) => [lat, lng, view.zoom]).every(Number.isFinite)).toBe(true);
  });

  it('counts starts that share an id', () => {
    const starts = toStarts(lattice(30, 32, 12)).map((start) => ({...start, id: 'same'}));
    expect(counts(allPins(buildPinIndex(starts), 0))).toEqual([900]);
  });

  it('knows nothing of a start that it was not given', () => {
    const index = buildPinIndex(toStarts([HOME]));
    const stranger = {...HOME, id: 'other', count: 1, typeCounts: {}};
    expect([index.membersOf(stranger), index.pinHolding(stranger, 9)]).toEqual([[], undefined]);
  });

  it('leaves its input as it was', () => {
    const starts = Object.freeze(toStarts(lattice(3, 10, 12)).map(Object.freeze));
    expect(counts(allPins(buildPinIndex(starts), 9))).toEqual([9]);
  });
});
