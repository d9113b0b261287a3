import {toScreen} from '@journal/core/geo/mercator';
import type {Region} from 'react-native-maps';
import {Platform} from 'react-native';
import type MapView from 'react-native-maps';
import type {Camera} from '../../types/MapSurfaceProps';
import type {ViewFeed} from '../../utils/ViewFeed';
import {cameraOfBounds, cameraOfRegion, googleCameraOf, regionOf} from './regions';

/** How long past a move's duration its last event may come. Apple takes its own time over an animation. */
const GRACE_MS = 500;

/** Turns the maps' region events, which can be missed, repeated or empty, into view changes that end in exactly one rest. */
export class PhoneCamera {
  private isTouched = false;
  private map?: MapView;
  private target?: Camera;
  private check?: ReturnType<typeof setTimeout>;

  constructor(private readonly feed: ViewFeed) {}

  /** Apple never says who moved the map; a touch since our last move means the member did. */
  readonly noteTouch = (): void => {
    this.isTouched = true;
  };

  readonly noteMove = (region: Region): void => {
    const camera = cameraOfRegion(region, this.feed.view.width);
    if (!camera || this.isShowing(camera)) return;
    if (this.isTouched || !this.target) this.expectRest(camera, 0);
    this.feed.report(camera, {isResting: false, isByMember: this.isTouched});
  };

  readonly noteRest = (region: Region): void => this.rest(cameraOfRegion(region, this.feed.view.width));

  /** Call each time the map says it is ready. Android says so anew when its screen comes back, having missed any move asked for meanwhile. */
  attach(map: MapView): void {
    this.map = map;
    if (this.target) this.moveTo(this.target, 0);
    else this.show(this.feed.view, 0);
  }

  moveTo(target: Camera, durationMs: number): void {
    this.isTouched = false;
    this.expectRest(target, durationMs);
    this.target = target;
    this.feed.report(this.feed.view, {isResting: false, isByMember: false});
    this.show(target, durationMs);
  }

  readonly stop = (): void => {
    clearTimeout(this.check);
    this.check = undefined;
    this.target = undefined;
  };

  private show(camera: Camera, duration: number): void {
    if (Platform.OS === 'ios') this.map?.animateToRegion(regionOf({...this.feed.view, ...camera}), duration);
    else if (duration === 0) this.map?.setCamera(googleCameraOf(camera));
    else this.map?.animateCamera(googleCameraOf(camera), {duration});
  }

  /** Asks the map where it is once it should have stopped, in case it never says. */
  private expectRest(likely: Camera, durationMs: number): void {
    this.stop();
    this.check = setTimeout(async () => {
      const {check} = this;
      const camera = await this.map?.getMapBoundaries().then((bounds) => cameraOfBounds(bounds, this.feed.view.width), () => undefined);
      if (check !== this.check) return;
      this.stop();
      this.rest(camera ?? likely);
    }, durationMs + GRACE_MS);
  }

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
