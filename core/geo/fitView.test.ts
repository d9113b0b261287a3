import fc from 'fast-check';
import {expect, it} from 'vitest';
import {PHONE, scenes, SEEDED} from '../clustering/testing/scenes';
import {fitView} from './fitView';
import {toScreen} from './mercator';

it('goes as close as the insets and the padding allow', () => {
  const options = {insets: {top: 150, bottom: 90, left: 30}, paddingPx: 20, maxZoom: 19};
  fc.assert(fc.property(scenes(1), ({starts}) => {
    const view = fitView(starts, PHONE, options);
    fc.pre(view.zoom > 2 && starts.every(({lat}) => Math.abs(lat) < 84));
    const slackPx = Math.min(...starts.map((start) => toScreen(start, view)).flatMap(({x, y}) => [x - 50, 370 - x, y - 170, 590 - y]));
    if (view.zoom < 19) expect(slackPx).toBeCloseTo(0);
    else expect(slackPx).toBeGreaterThan(-0.001);
  }), SEEDED);
});

it('takes the short way across the date line', () => {
  const view = fitView([{lat: -17, lng: 179}, {lat: -17, lng: -177}], {width: 256, height: 256}, {maxZoom: 19});
  expect(view).toMatchObject({lng: expect.closeTo(-179), zoom: expect.closeTo(Math.log2(90))});
});

it('leaves out the widest empty stretch of a journey round the world', () => {
  expect(fitView([-120, -60, 100, 170].map((lng) => ({lat: 0, lng})), PHONE, {maxZoom: 19}).lng).toBeCloseTo(-160);
});

it('centres identical positions at the maximum zoom', () => {
  expect(fitView(Array(3).fill({lat: 10, lng: 20}), PHONE, {maxZoom: 17}))
    .toEqual({lat: expect.closeTo(10), lng: expect.closeTo(20), zoom: 17, ...PHONE});
});

it('passes over invalid positions', () => {
  expect(fitView([{lat: NaN, lng: 3}, {lat: 10, lng: 20}, {lat: 0, lng: 999}], PHONE, {maxZoom: 17}))
    .toEqual(fitView([{lat: 10, lng: 20}], PHONE, {maxZoom: 17}));
});
