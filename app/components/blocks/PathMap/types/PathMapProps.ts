import type {GpsType} from '@journal/core/entries/entryKinds';
import type {Tag} from '@journal/core/entries/entrySchemas';
import type {Position} from '@journal/core/geo/position';
import type {Ref} from 'react';
import type {MapHandle} from '@/components/blocks/MapSurface/types/MapSurfaceProps';

export type PathMapHandle = Pick<MapHandle, 'capture'>;

/** The map fills its parent, in the member's map style. */
export type PathMapProps = {
  ref?: Ref<PathMapHandle>;
  /** The stretches between pauses. A stretch is redrawn when it is a new array. */
  segments: readonly (readonly Position[])[];
  kind: GpsType | 'saved';
  tags?: readonly Tag[];
  onTagPress?: (tag: Tag) => void;
  /** Follows `ownPosition` (or, without one, the path's end) instead of fitting the whole path. */
  isLive?: boolean;
  ownPosition?: Position | null;
  /** For a map inside a scrolling page: no panning or zooming. */
  isStill?: boolean;
};
