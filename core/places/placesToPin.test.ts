import fc from 'fast-check';
import {expect, test} from 'vitest';
import {toScreen} from '../geo/mercator';
import {MOST_PLACE_PINS, placesToPin} from './placesToPin';

const viewOf = (lat, lng, zoom) => ({lat, lng, zoom, width: 390, height: 800});
const town = Array.from({length: 1000}, (_, index) => ({lat: 48 + Math.floor(index / 32) / 500, lng: 2 + index % 32 / 500}));

test('a few places are all drawn, wherever the map is and however close they are', () => {
  const few = town.slice(0, MOST_PLACE_PINS);
  expect(placesToPin(few, viewOf(-30, 120, 1))).toBe(few);
});

test('of many places, each is drawn when the map is close to it, also across the date line', () => {
  const fiji = {lat: -16.8, lng: -179.9999};
  for (const place of [town[0], town[500]]) expect(placesToPin(town, viewOf(place.lat, place.lng, 17))).toContain(place);
  expect(placesToPin([...town, fiji], viewOf(-16.8, 179.9999, 15))).toEqual([fiji]);
});

test('no view has too many pins, and a place far from the crowd is never left out', () => {
  const lonely = {lat: 48, lng: 2.5};
  fc.assert(fc.property(fc.double({min: 0, max: 21, noNaN: true}), fc.constantFrom(...town), (zoom, {lat, lng}) => {
    const view = viewOf(lat, lng, zoom);
    const shown = placesToPin([lonely, ...town], view);
    expect(shown.length).toBeGreaterThan(0);
    expect(shown.length).toBeLessThanOrEqual(MOST_PLACE_PINS);
    const {x} = toScreen(lonely, view);
    if (x > 250 && x < view.width) expect(shown).toContain(lonely);
  }), {seed: 3, numRuns: 200});
});

test('the favoured place is drawn however crowded it is', () => {
  for (const place of [town[0], town[1], town[500]]) {
    const view = viewOf(place.lat, place.lng, 8);
    expect(placesToPin(town, view)).not.toContain(place);
    expect(placesToPin(town, view, place)).toContain(place);
  }
});
