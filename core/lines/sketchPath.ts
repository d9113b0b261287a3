import {fitView, type MapSize} from '../geo/fitView';
import {type ScreenPoint, toScreen} from '../geo/mercator';
import type {Position} from '../geo/position';

const PADDING_PX = 20;
/** Any closer, and standing still would fill the box with GPS noise. */
const CLOSEST_ZOOM = 18;

/** An SVG path fitted to a box, with its two ends; nothing if there are no points. */
export function sketchPath(
  segments: readonly (readonly Position[])[],
  size: MapSize,
): {path: string; start: ScreenPoint; end: ScreenPoint} | undefined {
  const positions = segments.flat();
  if (!positions[0]) return undefined;
  const view = fitView(positions, size, {paddingPx: PADDING_PX, minZoom: -Infinity, maxZoom: CLOSEST_ZOOM});
  const place = (position: Position): ScreenPoint => {
    const {x, y} = toScreen(position, view);
    return {x: Math.round(x * 4) / 4, y: Math.round(y * 4) / 4};
  };
  const path = segments.map((segment) => {
    let last: ScreenPoint | undefined;
    let steps = '';
    for (const point of segment.map(place)) {
      // A full track has many points to a pixel.
      if (last && Math.abs(point.x - last.x) + Math.abs(point.y - last.y) < 1) continue;
      steps += `${last ? 'L' : 'M'}${point.x} ${point.y}`;
      last = point;
    }
    return steps;
  }).join('');
  return {path, start: place(positions[0]), end: place(positions[positions.length - 1]!)};
}
