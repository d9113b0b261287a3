import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {toScreen} from '../geo/mercator';
import {metresBetween} from '../geo/metresBetween';
import {moved} from '../testing/moved';
import {buildPinIndex} from './buildPinIndex';
import {leadersCross} from './fanGeometry';
import {pinsUnderFan} from './pinsUnderFan';
import {planFan} from './planFan';
import {planTap} from './planTap';
import {referencePins} from './testing/referencePins';
import {allPins, between, HOME, pairsOf, PHONE, pixelsBetween, scenes, SEEDED, shifted, toStarts} from './testing/scenes';

const screens = fc.constantFrom(
  {size: PHONE, insets: {top: 0, bottom: 0}},
  {size: {width: 390, height: 760}, insets: {top: 170, bottom: 130}},
  {size: {width: 320, height: 519}, insets: {top: 140, bottom: 120}},
  {size: {width: 1440, height: 850}, insets: {top: 120, bottom: 70}},
);

function tap(positions, zoom, size = PHONE, insets = undefined) {
  const index = buildPinIndex(toStarts(positions));
  const pin = index.pinHolding(toStarts(positions)[0], zoom);
  const before = {lat: pin.lat, lng: pin.lng, zoom, ...size};
  return {index, pin, before, ...planTap(index, pin, before, insets)};
}

function forTaps(minCount, maxCount, check) {
  fc.assert(fc.property(scenes(minCount, 2 * maxCount), screens, between(0, 4), ({starts, zoom}, {size, insets}, fartherOut) => {
    const result = tap(starts, Math.max(0, zoom - fartherOut), size, insets);
    // The maps cannot show what lies beyond the edge of the world, nor a world smaller than the screen.
    fc.pre(result.pin.count >= minCount && result.pin.count <= maxCount && Math.abs(result.pin.lat) < 84 && result.view.zoom > 3);
    const members = result.index.membersOf(result.pin);
    const isClear = (position) => {
      const {x, y} = toScreen(position, result.view);
      return x >= 20 && x <= size.width - 20 && y >= insets.top + 20 && y <= size.height - insets.bottom - 20;
    };
    check({...result, starts, members, isClear});
  }), {...SEEDED, numRuns: 400});
}

describe('a tap on a single pin', () => {
  it('leaves the map as it is', () => {
    const {before, view, fan, list} = tap([HOME], 12);
    expect({view, fan, list}).toEqual({view: before, fan: [], list: false});
  });
});

describe('a tap on any cluster', () => {
  it('zooms in, to 19 at most, with every member clear of the header and the live bar', () => forTaps(2, 60, ({before, view, members, isClear}) => {
    expect(view.zoom).toBeGreaterThanOrEqual(before.zoom);
    expect(view.zoom).toBeLessThanOrEqual(Math.max(19, before.zoom));
    expect(members.every(isClear)).toBe(true);
  }));
});

describe('a tap on up to 12', () => {
  it('shows each member as its own pin, clear of the insets and other pins', () => forTaps(2, 12, ({index, view, fan, list, members, isClear}) => {
    const pins = index.pinsIn(view);
    const hidden = pinsUnderFan(pins, fan, view);
    const drawn = [...fan, ...pins.filter((pin) => !hidden.includes(pin))];
    const own = drawn.filter(({id}) => members.some((member) => member.id === id));
    expect(list).toBe(false);
    expect(own.map(({id, count = 1}) => [id, count]).sort()).toEqual(members.map(({id}) => [id, 1]).sort());
    expect(own.every(isClear)).toBe(true);
    expect(Math.min(...pairsOf(drawn).map(([a, b]) => pixelsBetween(a, b, view.zoom)))).toBeGreaterThan(39.999);
  }));

  it('fans out only when members still share a pin, on lines that do not cross', () => forTaps(2, 12, ({starts, view, fan, members}) => {
    const piled = Object.values(referencePins(starts, view.zoom)).filter((ids) => ids.length > 1).flat();
    const piledMembers = members.map(({id}) => id).filter((id) => piled.includes(id));
    expect(fan.map(({id}) => id)).toEqual(piledMembers.length > 0 ? expect.arrayContaining(piledMembers) : []);
    for (const {id, type, origin} of fan) expect(members).toContainEqual({id, type, ...origin});
    const leaders = fan.map((fanned) => ({origin: toScreen(fanned.origin, view), tip: toScreen(fanned, view)}));
    expect(pairsOf(leaders).filter(([a, b]) => leadersCross(a, b))).toEqual([]);
  }));

  it('opens five starts within 20 m into five pins', () => {
    const {index, pin, view, fan} = tap([[0, 0], [9, 2], [-7, 5], [3, -8], [2, 1]].map(([east, north]) => moved(HOME, east, north)), 14);
    const pins = index.pinsIn(view);
    expect([pin.count, fan.length + pins.length - pinsUnderFan(pins, fan, view).length]).toEqual([5, 5]);
  });

  it.each([2, 5, 12])('sets %d identical starts evenly on one ring', (count) => {
    const {view, fan} = tap(Array(count).fill(HOME), 10);
    const rounded = (a, b) => pixelsBetween(a, b, view.zoom).toFixed(2);
    expect(fan).toHaveLength(count);
    expect(new Set(fan.map((fanned) => rounded(fanned, HOME))).size).toBe(1);
    expect(new Set(fan.map((fanned, i) => rounded(fanned, fan[(i + 1) % count]))).size).toBe(1);
  });

  it('takes a near neighbour into the ring, to keep it even', () => {
    expect(tap([...Array(4).fill(HOME), shifted(HOME, 0, 55, 19)], 12).fan).toHaveLength(5);
  });

  it.each([90, -90])('keeps a fan at latitude %d on the map', (lat) => {
    const {view, fan} = tap(Array(6).fill({lat, lng: 180}), 5);
    expect(fan).toHaveLength(6);
    expect(Math.min(...pairsOf(fan).map(([a, b]) => pixelsBetween(a, b, view.zoom)))).toBeGreaterThan(40);
  });

  it('opens the list where a fan has no room', () => {
    expect(tap(Array(12).fill(HOME), 10, {width: 568, height: 270}, {top: 120, bottom: 60})).toMatchObject({fan: [], list: true});
  });

  it('hides a stranger under the fan, and no other', () => {
    const {index, view, fan} = tap([...Array(12).fill(HOME), shifted(HOME, 90, 0, 19), shifted(HOME, 0, 200, 19)], 19);
    expect(pinsUnderFan(index.pinsIn(view), fan, view).map(({id}) => id).sort()).toEqual(['s0', 's12']);
  });

  it('lays the same fan again after a sync, and a smaller one after a deletion', () => {
    const {view, fan} = tap(Array(5).fill(HOME), 10);
    const synced = toStarts(Array(5).fill(HOME)).reverse();
    expect(planFan(buildPinIndex(synced), synced, view)).toEqual(fan);
    expect(planFan(buildPinIndex(synced.slice(1)), synced.slice(1), view)).toHaveLength(4);
    expect(planFan(buildPinIndex(synced.slice(4)), synced.slice(4), view)).toEqual([]);
  });
});

describe('a tap on more than 12', () => {
  it('splits them, or opens the list if they cannot split or lie within 50 m', () => forTaps(13, 60, ({starts, pin, view, fan, list, members}) => {
    const splits = referencePins(starts, view.zoom)[pin.id].length < pin.count;
    const widthM = Math.max(...pairsOf(members).map(([a, b]) => metresBetween(a, b)));
    expect(fan).toEqual([]);
    if (!splits || widthM < 49.9) expect(list).toBe(true);
    if (splits && widthM > 71) expect(list).toBe(false);
  }));

  it.each([[48, true], [52, false]])('takes 13 starts along %d m for one place: %s', (lengthM, isListed) => {
    const {index, view, list} = tap(Array.from({length: 13}, (_, i) => moved(HOME, lengthM * i / 12, 0)), 12);
    expect(list).toBe(isListed);
    expect(allPins(index, view.zoom).length).toBeGreaterThan(1);
  });
});
