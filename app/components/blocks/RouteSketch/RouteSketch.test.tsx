import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {outlineTrack} from '@journal/core/lines/outlineTrack';
import {fireEvent, render, screen} from '@testing-library/react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {RouteSketch} from './RouteSketch';

const eastward = (...lngs: number[]) => lngs.map((lng) => ({lat: 0, lng}));
const layOut = (layout = {width: 240, height: 160}) => fireEvent(screen.getByRole('img'), 'layout', {nativeEvent: {layout}});

test('fits an encoded line to its box in the kind\'s colour, breaking at a pause', () => {
  render(<RouteSketch type="run" line={outlineTrack([eastward(0, 0.01), eastward(0.03, 0.04)])} />);
  layOut();
  expect(screen.UNSAFE_getByType(Path).props).toMatchObject({d: 'M20 80L70 80M170 80L220 80', stroke: ENTRY_KINDS.run.color});
  expect(screen.UNSAFE_getAllByType(Circle).map(({props}) => [props.cx, props.cy])).toEqual([[20, 80], [220, 80]]);
});

test('goes the short way over the date line, dashed for a saved route', () => {
  render(<RouteSketch type="saved" segments={[eastward(179.99, -180, -179.99)]} />);
  layOut();
  expect(screen.UNSAFE_getByType(Path).props).toMatchObject({d: 'M20 80L120 80L220 80', strokeDasharray: [5, 8]});
});

test('the path fills three quarters of a thumbnail', () => {
  render(<RouteSketch type="saved" segments={[eastward(0, 0.01)]} />);
  layOut({width: 64, height: 64});
  expect(screen.UNSAFE_getByType(Svg).props.viewBox).toBe('0 0 160 160');
  expect(screen.UNSAFE_getByType(Path).props.d).toBe('M20 80L140 80');
});

test('one point is a dot in the middle, and none is said aloud', () => {
  render(<RouteSketch type="walk" segments={[eastward(5)]} />);
  layOut();
  expect(screen.UNSAFE_getAllByType(Circle)[0]!.props).toMatchObject({cx: 120, cy: 80});
  screen.rerender(<RouteSketch type="walk" line={[]} />);
  expect(screen.getByRole('img', {name: 'No route recorded'})).toBeEmptyElement();
});
