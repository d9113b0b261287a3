import {lngToX, wrapDx, xToLng} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';
import type {ShownMarker} from '../types/MapEngineProps';

export const GLIDE_MS = 250;

function between(from: Position, to: Position, share: number): Position {
  const x = lngToX(from.lng);
  return {lat: from.lat + (to.lat - from.lat) * share, lng: xToLng(x + wrapDx(lngToX(to.lng) - x) * share)};
}

/**
 * Calls `place` on each frame of a marker's way to its position, without rendering.
 * The phones' own animation won't do: Apple's jumps when shorter than a second, and Google's needs the map to be on screen.
 */
export class Glider {
  shownAt: Position;
  private goal: Position;
  private frame = 0;

  constructor({glideFrom, position}: ShownMarker, private readonly place: (position: Position) => void) {
    this.shownAt = this.goal = glideFrom ?? position;
  }

  glideTo(to: Position, isInstant: boolean): void {
    const {goal, shownAt: from} = this;
    if (to.lat === goal.lat && to.lng === goal.lng) return;
    this.goal = to;
    this.stop();
    const startedAt = Date.now();
    const step = (): void => {
      const time = isInstant ? 1 : (Date.now() - startedAt) / GLIDE_MS;
      this.place(this.shownAt = time < 1 ? between(from, to, 1 - (1 - time) ** 3) : to);
      if (time < 1) this.frame = requestAnimationFrame(step);
    };
    step();
  }

  stop(): void {
    if (this.frame) cancelAnimationFrame(this.frame);
  }
}
