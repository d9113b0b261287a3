import type {ShownMarker} from '../types/MapEngineProps';

/** A face is a new element at every render, so its key stands in for it. */
export const isSameMarker = ({marker: a}: {marker: ShownMarker}, {marker: b}: {marker: ShownMarker}): boolean =>
  a.faceKey === b.faceKey && a.label === b.label && a.layer === b.layer && a.isLeaving === b.isLeaving
  && a.position.lat === b.position.lat && a.position.lng === b.position.lng;
