import type {Position} from '@journal/core/geo/position';
import type {ClusterFace} from '@/components/blocks/ClusterPin/dialLook';
import type {IconFace} from '@/components/blocks/IconPin/iconPinLook';

export type MapMarker = {
  id: string;
  position: Position;
  /** Centred on the position, in a square of MARKER_SIZE. */
  face: IconFace | ClusterFace;
  /** What a screen reader says. */
  label: string;
  /** Higher layers cover lower ones. The default is 0. */
  layer?: number;
};

export const MARKER_SIZE = 40;
