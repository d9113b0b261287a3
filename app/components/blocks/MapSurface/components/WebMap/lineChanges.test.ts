import type {MapLine} from '../../types/MapLine';
import {lineChanges} from './lineChanges';

const line = (id: string): MapLine => ({id, kind: 'walk', points: [{lat: 0, lng: 179}, {lat: 0, lng: -179}]});
const [a, b, c] = [line('a'), line('b'), line('c')];

function changes(before: MapLine[], after: MapLine[], mapStyle: 'standard' | 'night' = 'standard') {
  const {remove, add} = lineChanges({lines: before, mapStyle: 'standard'}, {lines: after, mapStyle});
  return {remove, add: add.map(({properties}) => properties!.id)};
}

test('only lines that came, went or changed are sent', () => {
  expect(changes([a, b], [{...b}, {...a}])).toEqual({remove: [], add: []});
  expect(changes([a, b], [b, c])).toEqual({remove: ['a'], add: ['c']});
  expect(changes([a, b], [a, line('b')])).toEqual({remove: ['b'], add: ['b']});
  expect(changes([a, b], [a, {...b, emphasis: 'dimmed'}])).toEqual({remove: ['b'], add: ['b']});
  expect(changes([a], [{...a, points: a.points.slice(1)}])).toEqual({remove: ['a'], add: []});
  expect(changes([a, b], [a, b], 'night')).toEqual({remove: ['a', 'b'], add: ['a', 'b']});
});

test('a line crosses the date line the short way', () => {
  const {add} = lineChanges({lines: [], mapStyle: 'night'}, {lines: [a], mapStyle: 'night'});
  expect(add).toMatchObject([{geometry: {coordinates: [[179, 0], [181, 0]]}}]);
});
