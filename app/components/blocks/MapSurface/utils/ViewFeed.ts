import type {MapSize} from '@journal/core/geo/fitView';
import {MAX_ZOOM, type Viewport} from '@journal/core/geo/mercator';
import {keepValue} from '@journal/core/history/keepIdentity';
import {Feed} from '@/utils/Feed/Feed';
import type {Camera, ViewChange} from '../types/MapSurfaceProps';

export const clampZoom = (zoom: number): number => Math.min(MAX_ZOOM, Math.max(0, zoom));

const viewOf = ({lat, lng, zoom}: Camera, {width, height}: MapSize): Viewport => ({lat, lng, zoom: clampZoom(zoom), width, height});

/** The one record of what a map shows. */
export class ViewFeed extends Feed<ViewChange> {
  constructor(camera: Camera, size: MapSize) {
    super({view: viewOf(camera, size), isResting: true, isByMember: false});
  }

  /** The same object until the camera moves; a camera comes to rest on the view of its last frame. */
  get view(): Viewport {
    return this.latest().view;
  }

  report(camera: Camera, how: Omit<ViewChange, 'view'>): void {
    this.publish({view: keepValue(this.view, viewOf(camera, this.view)), ...how});
  }

  resize(size: MapSize): void {
    this.publish({view: viewOf(this.view, size), isResting: this.latest().isResting, isByMember: false});
  }
}
