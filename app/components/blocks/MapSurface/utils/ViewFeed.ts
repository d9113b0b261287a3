import type {MapSize} from '@journal/core/geo/fitView';
import {MAX_ZOOM, type Viewport} from '@journal/core/geo/mercator';
import type {Camera, ViewChange} from '../types/MapSurfaceProps';

export const clampZoom = (zoom: number): number => Math.min(MAX_ZOOM, Math.max(0, zoom));

const viewOf = ({lat, lng, zoom}: Camera, {width, height}: MapSize): Viewport => ({lat, lng, zoom: clampZoom(zoom), width, height});

/** The one record of what a map shows. It lives outside React, so that a frame of a pan renders only what asked for it. */
export class ViewFeed {
  private change: ViewChange;
  private readonly listeners = new Set<(change: ViewChange) => void>();

  constructor(camera: Camera, size: MapSize) {
    this.change = {view: viewOf(camera, size), isResting: true, isByMember: false};
  }

  get view(): Viewport {
    return this.change.view;
  }

  readonly latest = (): ViewChange => this.change;

  readonly subscribe = (listener: (change: ViewChange) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  report(camera: Camera, how: Omit<ViewChange, 'view'>): void {
    this.publish({view: viewOf(camera, this.view), ...how});
  }

  resize(size: MapSize): void {
    this.publish({view: viewOf(this.view, size), isResting: this.change.isResting, isByMember: false});
  }

  private publish(change: ViewChange): void {
    this.change = change;
    this.listeners.forEach((listener) => listener(change));
  }
}
