import type {Position} from '@journal/core/geo/position';
import type {ReactNode} from 'react';

export type MapMarker = {
  id: string;
  position: Position;
  /** Centred on the position, in a square of MARKER_SIZE. */
  face: ReactNode;
  /** The face is redrawn only when this changes. */
  faceKey: string;
  /** What a screen reader says. */
  label: string;
  /** Higher layers cover lower ones. The default is 0. */
  layer?: number;
};

export const MARKER_SIZE = 40;
