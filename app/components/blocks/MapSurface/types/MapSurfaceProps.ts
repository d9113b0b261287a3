import type {MapSize} from '@journal/core/geo/fitView';
import type {ScreenPoint, Viewport} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';
import type {MapStyle} from '@journal/core/members/memberSchemas';
import type {Ref} from 'react';
import type {Feed} from '@/utils/Feed/Feed';
import type {MapDot} from './MapDot';
import type {MapLine} from './MapLine';
import type {MapMarker} from './MapMarker';

export type Camera = Position & {zoom: number};

export type ViewChange = {
  view: Viewport;
  isResting: boolean;
  /** True for a gesture, a wheel or a key; false for the first view, a resize and `moveTo`. */
  isByMember: boolean;
};

export type MapPress = {position: Position; point: ScreenPoint; view: Viewport};

export type MapHandle = {
  /** Always ends in a resting view change. Animates unless told not to, or motion is reduced. */
  moveTo: (camera: Camera, options?: {isInstant?: boolean}) => void;
  /** The address of a temporary image of the map, or undefined if that fails or hangs. */
  capture: () => Promise<string | undefined>;
};

/** The map fills its parent. */
export type MapSurfaceProps = {
  ref?: Ref<MapHandle>;
  /** The map's spoken name. */
  label: string;
  /** Read once, when the map has its size. A resting view change follows. */
  initialCamera: Camera | ((size: MapSize) => Camera);
  mapStyle: MapStyle;
  /** Lines that follow the camera come as a feed, so that they change without a render. */
  lines: readonly MapLine[] | Feed<readonly MapLine[]>;
  dots?: readonly MapDot[];
  /** A function is asked at every frame of the camera. It gives the same object for a marker that has not changed. */
  markers: readonly MapMarker[] | ((view: Viewport) => readonly MapMarker[]);
  /** Asked when a marker joins the list; without an answer it appears in place. */
  glideFrom?: (markerId: string, view: Viewport, zoomBefore: number) => Position | undefined;
  /** Asked when a marker leaves the list; without an answer it goes at once. */
  glideTo?: (markerId: string, view: Viewport) => Position | undefined;
  ownPosition?: Position | null;
  /** A still map cannot be panned or zoomed; its markers can be pressed. */
  isStill?: boolean;
  /** The height covered at the bottom, which credits and the scale bar stay above. */
  bottomInset?: number;
  onViewChange?: (change: ViewChange) => void;
  onMarkerPress?: (markerId: string) => void;
  /** Never fires for a press on a marker. */
  onPress?: (press: MapPress) => void;
  onLongPress?: (press: MapPress) => void;
};
