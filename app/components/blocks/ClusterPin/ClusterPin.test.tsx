import {render, screen} from '@testing-library/react-native';
import {ClusterPin} from './ClusterPin';
import {ringArcs} from './ringArcs';

test('the ring is whole, its arcs follow the counts, and a rare kind can be seen', () => {
  const [walk, run, kayak] = ringArcs({kayak: 1, run: 3000, walk: 1000, golf: 0});
  expect([walk!.type, run!.type, kayak!.type]).toEqual(['walk', 'run', 'kayak']);
  expect([walk!.start, run!.start, kayak!.start + kayak!.share]).toEqual([0, walk!.share, expect.closeTo(1)]);
  expect(run!.share).toBeGreaterThan(2.5 * walk!.share);
  expect(kayak!.share).toBeGreaterThan(0.05);
});

test('the count keeps its size under large text, so that the pin does too', () => {
  render(<ClusterPin count={1234} typeCounts={{run: 1234}} />);
  expect(screen.getByText('1.2k')).toHaveProp('allowFontScaling', false);
});
