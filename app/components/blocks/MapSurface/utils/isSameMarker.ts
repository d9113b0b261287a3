import type {MarkerProps} from '../types/MapEngineProps';

/** A face is a new element at every render, so its key stands in for it. */
export const isSameMarker = ({marker: a}: MarkerProps, {marker: b}: MarkerProps): boolean =>
  a.faceKey === b.faceKey && a.label === b.label && a.layer === b.layer && a.isLeaving === b.isLeaving
  && a.position.lat === b.position.lat && a.position.lng === b.position.lng;
