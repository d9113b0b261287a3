import type {Viewport} from '@journal/core/geo/mercator';
import {isSameValue} from '@journal/core/history/keepIdentity';
import type {MapStyle} from '@journal/core/members/memberSchemas';
import type {ShownMarker} from '../../types/MapEngineProps';
import {MARKER_SIZE} from '../../types/MapMarker';
import {Glider} from '../../utils/Glider';
import {layerOf} from '../../utils/markerLayers';
import type {ViewFeed} from '../../utils/ViewFeed';
import {drawFace} from './drawFace';
import {placeElement} from './placeElement';

const BLANK = Object.assign(document.createElement('button'), {className: 'map-marker map-pin'});
BLANK.style.width = BLANK.style.height = `${MARKER_SIZE}px`;

/** One marker's button. It is made without React, as a zoom brings dozens at once. */
export class WebPin {
  readonly button = BLANK.cloneNode() as HTMLButtonElement;
  private readonly glider: Glider;
  private marker?: ShownMarker;
  private mapStyle?: MapStyle;
  private placedFor?: Viewport;

  constructor(marker: ShownMarker, private readonly feed: ViewFeed) {
    this.button.value = marker.id;
    this.glider = new Glider(marker, () => this.place());
  }

  show(marker: ShownMarker, mapStyle: MapStyle, isInstant: boolean): void {
    const {button, marker: old} = this;
    if (marker === old && mapStyle === this.mapStyle) return;
    if (mapStyle !== this.mapStyle || !isSameValue(marker.face, old?.face)) button.replaceChildren(drawFace(marker.face, mapStyle));
    if (marker.label !== old?.label) button.ariaLabel = marker.label;
    if (!old || layerOf(marker) !== layerOf(old)) button.style.zIndex = String(layerOf(marker));
    if (marker.isLeaving !== old?.isLeaving) {
      button.inert = Boolean(marker.isLeaving);
      button.ariaHidden = String(button.inert);
    }
    this.marker = marker;
    this.mapStyle = mapStyle;
    this.glider.glideTo(marker.position, isInstant);
  }

  followCamera(): void {
    if (this.placedFor !== this.feed.view) this.place();
  }

  remove(): void {
    this.glider.stop();
    this.button.remove();
  }

  private place(): void {
    placeElement(this.button, this.glider.shownAt, this.placedFor = this.feed.view);
  }
}
