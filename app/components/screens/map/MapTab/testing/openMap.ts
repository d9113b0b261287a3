import {toScreen} from '@journal/core/geo/mercator';
import {outingsAt} from '@journal/core/mapView/testing/outingsAt';
import {seedEntries, signUp} from '@journal/server/testing/testApi';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {launchSignedIn, SERVER_URL} from '@/testing/launchApp';
import {layOutMap, mapPins, mapView} from '@/testing/nativeMap';

/** The app on its Map tab, for a new member with an outing from each start. */
export async function openMap(starts, otherEntries = []) {
  const member = await signUp(SERVER_URL);
  const outings = outingsAt(starts);
  await seedEntries(SERVER_URL, member, [...outings, ...otherEntries]);
  const {services} = await launchSignedIn(member);
  await layOutMap();
  return {member, services, outings};
}

export const pinLabels = () => mapPins().map(({label}) => label).sort();

export const pinPoints = () => mapPins().map((pin) => toScreen(pin, mapView()));

export function closestPinsPx() {
  const points = pinPoints();
  return Math.min(...points.flatMap((a, i) => points.slice(i + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y))));
}

/** The native header's back button. */
export async function goBack() {
  const top = screen.UNSAFE_root.findAll((node) => node.type === 'RNSScreen' && node.props.onDismissed).at(-1);
  await act(async () => fireEvent(top, 'dismissed', {nativeEvent: {dismissCount: 1}}));
}
