import {toScreen} from '@journal/core/geo/mercator';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Feed} from '@/utils/Feed/Feed';
import {ViewFeed} from '../../utils/ViewFeed';
import {SketchMap} from './SketchMap';

jest.mock('@/hooks/useUnits', () => ({useUnits: () => 'km'}));
jest.mock('expo-font', () => ({isLoaded: () => true}));

const HOME = {lat: -31.92, lng: 115.8};

function show() {
  const size = {width: 400, height: 600};
  const feed = new ViewFeed({...HOME, zoom: 15}, size);
  const on = {onPress: jest.fn(), onLongPress: jest.fn(), onMarkerPress: jest.fn()};
  const drawing = {lines: new Feed([]), dots: [], markers: new Feed([]), mapStyle: 'standard'} as const;
  render(<SketchMap ref={null} label="Map" reason="No streets" feed={feed} size={size} isStill={false} bottomInset={0} {...drawing} {...on} />);
  return {feed, ...on};
}

/** Each step is the fingers that are down, as [x, y]. */
function gesture(...steps: number[][][]) {
  const {props} = screen.getByRole('img', {name: 'Map'});
  steps.forEach((fingers, index) => {
    const touches = fingers.map(([x, y]) => ({pageX: x, pageY: y, locationX: x, locationY: y}));
    act(() => props[index === 0 ? 'onResponderGrant' : 'onResponderMove']({nativeEvent: {...touches[0], touches}}));
  });
  act(() => props.onResponderRelease());
}

test('a drag carries the ground with it, and is no press', () => {
  const {feed, onPress} = show();
  gesture([[100, 100]], [[130, 120]], [[150, 140]]);
  expect(toScreen(HOME, feed.view)).toEqual({x: expect.closeTo(250), y: expect.closeTo(340)});
  expect(feed.latest()).toMatchObject({isResting: true, isByMember: true});
  expect(onPress).not.toHaveBeenCalled();
});

test('a pinch and the buttons zoom', () => {
  const {feed} = show();
  gesture([[150, 300]], [[150, 300], [250, 300]], [[100, 300], [300, 300]]);
  expect(feed.view).toMatchObject({zoom: 16, lng: expect.closeTo(HOME.lng, 8)});
  fireEvent.press(screen.getByRole('button', {name: 'Zoom out'}));
  expect(feed.view.zoom).toBe(15);
});

test('a tap that wobbles is a press where it began', () => {
  const {onPress} = show();
  gesture([[200, 300]], [[202, 301]]);
  expect(onPress.mock.calls).toEqual([[{lat: expect.closeTo(HOME.lat, 8), lng: expect.closeTo(HOME.lng, 8)}]]);
});
