import {prepareLineFinder} from '@/utils/LineFinder/startLineFinder.web';
import {loadWebMap} from '../components/MapEngine/loadWebMap';

/** Starts MapLibre and the lines' worker while the app waits for something else. A failure shows when a map is opened, which tries again. */
export function prepareMap(): void {
  loadWebMap().catch(() => undefined);
  prepareLineFinder();
}
