import {loadWebMap} from '../components/MapEngine/loadWebMap';

/** Starts MapLibre while the app waits for something else. A failure shows when a map is opened, which tries again. */
export const prepareMap = (): void => void loadWebMap().catch(() => undefined);
