import type {MapSize} from '@journal/core/geo/fitView';
import type {Position} from '@journal/core/geo/position';
import type {MapStyle} from '@journal/core/members/memberSchemas';
import type {Ref} from 'react';
import type {Feed} from '@/utils/Feed/Feed';
import type {ViewFeed} from '../utils/ViewFeed';
import type {MapDot} from './MapDot';
import type {MapLine} from './MapLine';
import type {MapMarker} from './MapMarker';
import type {Camera} from './MapSurfaceProps';

/** A marker that has left the list stays, deaf and mute, until it has glided to its last position. */
export type ShownMarker = MapMarker & {glideFrom?: Position; isLeaving?: boolean};

export type EngineHandle = {
  moveTo: (camera: Camera, durationMs: number) => void;
  capture: () => Promise<string | undefined>;
};

/** What MapSurface asks of whatever draws the map. The handlers never change. */
export type MapEngineProps = {
  /** Set only once the engine can move; it then starts from the feed's view. */
  ref: Ref<EngineHandle | undefined>;
  label: string;
  feed: ViewFeed;
  size: MapSize;
  mapStyle: MapStyle;
  lines: Feed<readonly MapLine[]>;
  dots: readonly MapDot[];
  markers: Feed<readonly ShownMarker[]>;
  ownPosition?: Position | null;
  isStill: boolean;
  bottomInset: number;
  onMarkerPress: (id: string) => void;
  onPress: (position: Position) => void;
  onLongPress: (position: Position) => void;
};
