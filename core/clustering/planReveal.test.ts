import {expect, it} from 'vitest';
import {toScreen} from '../geo/mercator';
import {buildPinIndex} from './buildPinIndex';
import {planReveal} from './planReveal';
import {HOME, PHONE, shifted, toStarts} from './testing/scenes';

function revealLast(positions, insets = undefined) {
  const starts = toStarts(positions);
  return planReveal(buildPinIndex(starts), starts[starts.length - 1], PHONE, insets);
}

it('centres a lone start in the clear part of the map, at street zoom', () => {
  const {pin, view, fan, list} = revealLast([HOME], {top: 200});
  expect([pin.id, view.zoom, fan, list]).toEqual(['s0', 16, [], false]);
  expect(toScreen(HOME, view)).toEqual({x: expect.closeTo(195), y: expect.closeTo(450)});
});

it('goes just close enough to part a start from its neighbour', () => {
  expect(revealLast([HOME, shifted(HOME, 41, 0, 17.5)])).toMatchObject({pin: {id: 's1', count: 1}, view: {zoom: 17.5}, fan: []});
});

it('fans out a small pile and lists a large one', () => {
  expect(revealLast(Array(3).fill(HOME)).fan.map(({id}) => id)).toContain('s2');
  expect(revealLast(Array(30).fill(HOME))).toMatchObject({pin: {count: 30}, list: true});
});

it('has no plan for a start that is not on the map', () => {
  expect(planReveal(buildPinIndex([]), toStarts([HOME])[0], PHONE)).toBeUndefined();
});
