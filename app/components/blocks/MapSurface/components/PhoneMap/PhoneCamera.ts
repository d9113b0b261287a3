import {toScreen} from '@journal/core/geo/mercator';
import type {Region} from 'react-native-maps';
import type MapView from 'react-native-maps';
import type {Camera} from '../../types/MapSurfaceProps';
import type {ViewFeed} from '../../utils/ViewFeed';
import {cameraOfBounds, cameraOfRegion, regionOf} from './regions';

/** How long past a move's duration its last event may come. Apple takes its own time over an animation. */
const GRACE_MS = 500;

/** Turns the maps' region events, which can be missed, repeated or empty, into view changes that end in exactly one rest. */
export class PhoneCamera {
  private isTouched = false;
  private check?: ReturnType<typeof setTimeout>;

  constructor(private readonly feed: ViewFeed) {}

  /** Apple never says who moved the map; a touch since our last move means the member did. */
  readonly noteTouch = (): void => {
    this.isTouched = true;
  };

  readonly noteMove = (region: Region): void => {
    const camera = cameraOfRegion(region, this.feed.view.width);
    if (camera && !this.isShowing(camera)) this.feed.report(camera, {isResting: false, isByMember: this.isTouched});
  };

  readonly noteRest = (region: Region): void => this.rest(cameraOfRegion(region, this.feed.view.width));

  moveTo(map: MapView, target: Camera, durationMs: number): void {
    this.stop();
    this.isTouched = false;
    const {width} = this.feed.view;
    this.check = setTimeout(async () => {
      const {check} = this;
      const camera = await map.getMapBoundaries().then((bounds) => cameraOfBounds(bounds, width), () => undefined);
      if (check === this.check) this.rest(camera ?? target);
    }, durationMs + GRACE_MS);
    this.feed.report(this.feed.view, {isResting: false, isByMember: false});
    map.animateToRegion(regionOf({...this.feed.view, ...target}), durationMs);
  }

  readonly stop = (): void => {
    clearTimeout(this.check);
    this.check = undefined;
  };

  private rest(camera: Camera | undefined): void {
    if (!camera || (this.feed.latest().isResting && this.isShowing(camera))) return;
    this.feed.report(camera, {isResting: true, isByMember: this.isTouched});
  }

  private isShowing(camera: Camera): boolean {
    const {view} = this.feed;
    const {x, y} = toScreen(camera, view);
    return Math.abs(camera.zoom - view.zoom) < 1e-4 && Math.hypot(x - view.width / 2, y - view.height / 2) < 0.1;
  }
}
