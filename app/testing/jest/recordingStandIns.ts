import {phoneLocation} from '../phoneLocation';
import {scheduledNotices} from '../phoneNotices';

jest.mock('expo-location', () => jest.requireActual('../phoneLocation').locationStandIn);
jest.mock('expo-task-manager', () => jest.requireActual('../phoneLocation').taskManagerStandIn);
jest.mock('expo-notifications', () => jest.requireActual('../phoneNotices').notificationsStandIn);

beforeEach(() => {
  phoneLocation.reset();
  scheduledNotices.clear();
});
