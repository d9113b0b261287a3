import {act} from '@testing-library/react-native';
import {Linking} from 'react-native';

/** Hands the running app a link, as the system would. */
export const openLink = (path) => act(async () => Linking.addEventListener.mock.lastCall[1]({url: `activitytracking://${path}`}));
