import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {buildPinIndex} from '../clustering/buildPinIndex';
import {planTap} from '../clustering/planTap';
import {fromScreen, toScreen} from '../geo/mercator';
import {followCamera, resolveChoice} from './choice';
import {drawnPins, idsInView} from './drawnPins';
import {mapContentOf} from './mapContent';

const VIEW = {lat: -31.92, lng: 115.8, zoom: 14, width: 390, height: 700};
const startAt = (id, dx = 0, dy = 0) => ({id, type: 'run', ...fromScreen({x: 195 + dx, y: 350 + dy}, VIEW)});
const pile = (count) => Array.from({length: count}, (_, i) => startAt(`s${i}`));

function tap(starts) {
  const index = buildPinIndex(starts);
  const pin = index.pinHolding(starts[0], VIEW.zoom);
  return {of: 'cluster', ids: index.membersOf(pin).map(({id}) => id), view: planTap(index, pin, VIEW).view};
}

function draw(choice, starts, view = choice.view) {
  const content = mapContentOf(starts.map((start) => ({...start, start})), []);
  const chosen = resolveChoice(choice, content, {});
  return {ids: [...chosen?.ids ?? []].sort(), ...drawnPins(content.pinIndex, view, chosen)};
}

describe('the camera', () => {
  const choice = tap(pile(5));
  const at = (zoom, isResting, isByMember) => ({view: {...choice.view, lat: -31.9, zoom}, isResting, isByMember});

  test('keeps a choice on the way to it, and through a pan', () => {
    expect(followCamera(choice, at(16, false, false))).toBe(choice);
    expect(followCamera(choice, at(19, true, false))).toBe(choice);
    expect(followCamera(choice, at(19.01, true, true))).toBe(choice);
  });

  test.each([18.9, 19.1])('clears it as soon as the member zooms to %d', (zoom) => {
    expect(followCamera(choice, at(zoom, false, true))).toBeNull();
  });

  test('opens the fan only on arrival', () => {
    expect(draw(choice, pile(5), {...choice.view, zoom: 17})).toMatchObject({pins: [{count: 5}], fan: []});
    expect(draw(choice, pile(5))).toMatchObject({pins: [], fan: {length: 5}});
  });

  test('opens it where a map that cannot zoom so far has stopped', () => {
    const settled = followCamera(choice, {view: {...choice.view, zoom: 18.2}, isResting: true, isByMember: false});
    expect(settled.view.zoom).toBe(18.2);
    expect(draw(settled, pile(5)).fan).toHaveLength(5);
  });
});

describe('a change to the history', () => {
  const choice = tap(pile(5));

  test('somewhere else leaves the fan as it is', () => {
    expect(draw(choice, [startAt('far', 150), ...pile(5).reverse()])).toEqual(draw(choice, pile(5)));
  });

  test('takes a deleted member out, also the one that the pin stood on', () => {
    expect(draw(choice, pile(5).slice(1))).toMatchObject({ids: ['s1', 's2', 's3', 's4'], pins: [], fan: {length: 4}});
    expect(draw(choice, pile(1))).toMatchObject({ids: ['s0'], pins: [{count: 1}], fan: []});
    expect(draw(choice, [])).toEqual({ids: [], pins: [], fan: []});
  });

  test('brings a new start from the same door into the fan', () => {
    expect(draw(choice, pile(6))).toMatchObject({pins: [], fan: {length: 6}});
  });
});

test('a revealed entry stands alone on its start, in front of its pile', () => {
  const {pins, fan} = draw({of: 'entry', ids: ['s7'], view: VIEW}, [...pile(300), startAt('apart', 100)]);
  expect(fan).toMatchObject([startAt('s7')]);
  expect(pins).toMatchObject([{id: 'apart'}]);
});

test('whatever is tapped and then deleted, each remaining member shows once and nothing overlaps', () => {
  const offset = fc.oneof(fc.constant(0), fc.double({min: -2, max: 2, noNaN: true}), fc.integer({min: -60, max: 60}));
  fc.assert(fc.property(fc.array(fc.tuple(offset, offset), {minLength: 2, maxLength: 12}), fc.nat(11), (offsets, deleted) => {
    const starts = offsets.map(([dx, dy], i) => startAt(`s${i}`, dx, dy));
    const choice = tap(starts);
    const {ids, pins, fan} = draw(choice, starts.filter((_, i) => i !== deleted));
    const shown = [...pins.filter(({count}) => count === 1), ...fan].map(({id}) => id);
    expect(shown.filter((id) => ids.includes(id)).sort()).toEqual(ids);
    const points = [...pins, ...fan].map((pin) => toScreen(pin, choice.view));
    const gaps = points.flatMap((a, i) => points.slice(i + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y)));
    expect(Math.min(...gaps)).toBeGreaterThan(39.99);
  }), {seed: 7, numRuns: 300});
});

test('what is in view leaves out the margin that is drawn beyond the edge', () => {
  const index = buildPinIndex([...pile(2), startAt('inside', 0, 340), startAt('margin', 210)]);
  expect([...idsInView(index, VIEW)].sort()).toEqual(['inside', 's0', 's1']);
});
