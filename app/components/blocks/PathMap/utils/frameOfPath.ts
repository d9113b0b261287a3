import {fitView, type MapSize} from '@journal/core/geo/fitView';
import type {Viewport} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';

/** Room for a tag's pin on the very edge of the path. */
const PADDING_PX = 32;
/** The scale bar and the map's credits. */
const INSETS = {bottom: 16};
const CLOSEST_ZOOM = 17;

export const frameOfPath = (positions: readonly Position[], size: MapSize): Viewport =>
  fitView(positions, size, {insets: INSETS, paddingPx: PADDING_PX, maxZoom: CLOSEST_ZOOM});
