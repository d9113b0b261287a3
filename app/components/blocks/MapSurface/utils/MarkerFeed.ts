import type {Viewport} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';
import {isSameList} from '@journal/core/history/keepIdentity';
import {Feed} from '@/utils/Feed/Feed';
import type {ShownMarker} from '../types/MapEngineProps';
import type {MapMarker} from '../types/MapMarker';
import type {MapSurfaceProps} from '../types/MapSurfaceProps';
import {GLIDE_MS} from './Glider';

/** A glide and its last frame. */
const LEAVING_MS = GLIDE_MS + 17;

type Glide = (markerId: string) => Position | undefined;

/** Markers that stay keep their order, because a phone's map removes and adds a marker whose place among its siblings changes. */
function merge(shown: readonly ShownMarker[], markers: readonly MapMarker[], glideFrom: Glide, glideTo: Glide): ShownMarker[] {
  const unplaced = new Map<string, MapMarker>();
  for (const marker of markers) unplaced.set(marker.id, marker);
  const merged: ShownMarker[] = [];
  for (const old of shown) {
    const staying = unplaced.get(old.id) ?? (old.isLeaving && old);
    const position = !staying && glideTo(old.id);
    if (staying) merged.push(staying);
    else if (position) merged.push({...old, position, isLeaving: true});
    unplaced.delete(old.id);
  }
  unplaced.forEach((marker) => {
    const from = glideFrom(marker.id);
    merged.push(from ? {...marker, glideFrom: from} : marker);
  });
  return merged;
}

/** The markers on a map: those that it was last given, and those still gliding away. */
export class MarkerFeed extends Feed<readonly ShownMarker[]> {
  private given: readonly MapMarker[] = [];
  private view?: Viewport;
  private source?: MapSurfaceProps['markers'];

  constructor() {
    super([]);
  }

  show(view: Viewport, {markers: source, glideFrom, glideTo}: Pick<MapSurfaceProps, 'markers' | 'glideFrom' | 'glideTo'>): void {
    if (view === this.view && source === this.source) return;
    const zoomBefore = (this.view ?? view).zoom;
    const markers = typeof source === 'function' ? source(view) : source;
    this.view = view;
    this.source = source;
    if (isSameList(markers, this.given)) return;
    this.given = markers;
    const shown = merge(this.latest(), markers, (id) => glideFrom?.(id, view, zoomBefore), (id) => glideTo?.(id, view));
    const leaving = new Set(shown.filter(({isLeaving}) => isLeaving));
    this.publish(shown);
    if (leaving.size > 0) setTimeout(() => this.forget(leaving), LEAVING_MS);
  }

  private forget(gone: ReadonlySet<ShownMarker>): void {
    const rest = this.latest().filter((marker) => !gone.has(marker));
    if (rest.length < this.latest().length) this.publish(rest);
  }
}
