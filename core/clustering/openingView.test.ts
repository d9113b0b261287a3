import {expect, it} from 'vitest';
import {fitView} from '../geo/fitView';
import {moved} from '../testing/moved';
import {openingView} from './openingView';
import {HOME, PHONE} from './testing/scenes';

it('shows the town around the latest start, and not the trips before it', () => {
  const town = [HOME, moved(HOME, 6_000, 2_000), moved(HOME, -3_000, 0)];
  expect(openingView([...town, moved(HOME, 40_000, 0), {lat: -33, lng: 151}], PHONE)).toEqual(fitView(town, PHONE, {paddingPx: 40, maxZoom: 21}));
});

it('shows a neighbourhood around a single door, passing over an invalid start', () => {
  expect(openingView([{lat: NaN, lng: 0}, HOME, HOME], PHONE))
    .toEqual({lat: expect.closeTo(HOME.lat), lng: expect.closeTo(HOME.lng), zoom: 14, ...PHONE});
});

it('shows the world when there are no starts', () => {
  expect(openingView([], PHONE)).toMatchObject({lat: 0, lng: 0, zoom: expect.closeTo(0, 0)});
});
