import type {MapLibreMap} from 'maplibre-gl';
import type {ViewFeed} from '../../utils/ViewFeed';
import {cameraOf} from './createMap';

/** Passed with each move that the app asks for, and handed back on its events. MapLibre does not mark all of the member's. */
export const BY_APP = {isByApp: true};

/** Reports each frame to the feed, and keeps the camera readable on the map's element. */
export function watchCamera(map: MapLibreMap, feed: ViewFeed): void {
  const {dataset} = map.getContainer();
  const report = (event: object, isResting: boolean): void => {
    feed.report(cameraOf(map), {isResting, isByMember: !('isByApp' in event)});
    if (isResting) dataset.view = JSON.stringify(feed.view);
  };
  dataset.view = JSON.stringify(feed.view);
  map.on('move', (event) => report(event, false));
  map.on('moveend', (event) => report(event, true));
  map.on('movestart', () => markBusy(map));
  map.on('idle', () => map.getContainer().setAttribute('aria-busy', 'false'));
}

/** The map is busy from a change until it has drawn everything. */
export const markBusy = (map: MapLibreMap): void => map.getContainer().setAttribute('aria-busy', 'true');
