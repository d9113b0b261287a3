import type {Position} from '@journal/core/geo/position';
import type {MapStyle} from '@journal/core/members/memberSchemas';
import type {MapDot} from '@/components/blocks/MapSurface/types/MapDot';
import type {MapLine} from '@/components/blocks/MapSurface/types/MapLine';
import {colorOfLine} from '@/components/blocks/MapSurface/utils/lookOfLine';
import {MAP_COLORS} from '@/components/blocks/MapSurface/utils/mapColors';
import type {PathMapProps} from '../types/PathMapProps';

type Look = Pick<PathMapProps, 'kind' | 'isLive'> & {mapStyle: MapStyle};
type PathDrawing = {lines: MapLine[]; dots: MapDot[]; end: Position | undefined};

/** A hollow dot marks the start, and a filled one the finish. It reads only the ends of each stretch, however long the path. */
export function drawingOfPath(segments: PathMapProps['segments'], {kind, mapStyle, isLive}: Look): PathDrawing {
  const {pin, ink} = MAP_COLORS[mapStyle];
  const stretches = segments.filter((points) => points.length > 0);
  const start = stretches[0]?.[0];
  const end = stretches.at(-1)?.at(-1);
  const dots: MapDot[] = [];
  if (start) dots.push({id: 'start', position: start, fill: pin, rim: colorOfLine(kind, mapStyle)});
  if (end && !isLive) dots.push({id: 'finish', position: end, fill: ink, rim: pin});
  return {lines: stretches.map((points, index) => ({id: String(index), points, kind, emphasis: 'lit'})), dots, end};
}
