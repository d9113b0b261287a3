import {PIN_PX} from '../../clustering/pinTypes';
import {worldBounds} from '../../geo/fitView';
import {latToY, lngToX, type Viewport, worldWidthPx, wrapDx} from '../../geo/mercator';
import type {Position} from '../../geo/position';
import {spanOf} from '../box';
import {decodeLine} from '../decodeLine';
import type {Route, RouteLine} from '../route';

/** Ink just off screen still counts as near what is on it. */
const BORDER = 20;

const toWorld = (path: Position[]) => path.flatMap(({lat, lng}) => [lngToX(lng), latToY(lat)]);

/** One cell a pixel, by brute force: 0 where a path passes, and Infinity elsewhere. */
function rasterise(paths: number[][], view: Viewport): Float32Array {
  const [width, height, scale] = [view.width + 2 * BORDER, view.height + 2 * BORDER, worldWidthPx(view.zoom)];
  const [centreX, centreY] = [lngToX(view.lng), latToY(view.lat)];
  const cells = new Float32Array(width * height).fill(Infinity);
  for (const xy of paths) {
    for (let at = 2; at < xy.length; at += 2) {
      const x = width / 2 + wrapDx(xy[at - 2]! - centreX) * scale;
      const y = height / 2 + (xy[at - 1]! - centreY) * scale;
      const dx = wrapDx(xy[at]! - xy[at - 2]!) * scale;
      const dy = (xy[at + 1]! - xy[at - 1]!) * scale;
      // Only the part of the edge within a circle around the screen is walked.
      const length = Math.sqrt(dx * dx + dy * dy) || 1;
      const along = ((width / 2 - x) * dx + (height / 2 - y) * dy) / length;
      if (Math.abs((width / 2 - x) * dy - (height / 2 - y) * dx) / length > height) continue;
      for (let step = Math.max(0, along - height); step <= Math.min(length, along + height); step++) {
        const column = Math.floor(x + dx * step / length);
        const row = Math.floor(y + dy * step / length);
        if (column >= 0 && column < width && row >= 0 && row < height) cells[row * width + column] = 0;
      }
    }
  }
  return cells;
}

/** For each on-screen pixel of `paths`, how far the nearest pixel of `others` is (a chamfer distance transform). */
function gapsPx(paths: number[][], others: number[][], view: Viewport): number[] {
  if (!paths.length) return [];
  const width = view.width + 2 * BORDER;
  const far = rasterise(others, view);
  const sweep = (from: number, to: number, way: number) => {
    for (let cell = from; cell !== to; cell += way) {
      const above = cell - way * width;
      far[cell] = Math.min(far[cell]!, far[cell - way]! + 1, far[above]! + 1, far[above - 1]! + Math.SQRT2, far[above + 1]! + Math.SQRT2);
    }
  };
  sweep(width + 1, far.length, 1);
  sweep(far.length - width - 2, -1, -1);
  const ink = rasterise(paths, view);
  const gaps: number[] = [];
  for (let row = BORDER; row < BORDER + view.height; row++) {
    for (let cell = row * width + BORDER; cell < (row + 1) * width - BORDER; cell++) if (ink[cell] === 0) gaps.push(far[cell]!);
  }
  return gaps;
}

/**
 * Draws every route and the mounted lines, kind by kind. `missingPx` is how far the worst pixel of a route larger than its pin
 * is from a mounted line, `strayPx` the reverse, and `closeShare` the share of route pixels within 3 px of a mounted line.
 */
export function compareRasters(routes: readonly Route[]) {
  const shapes = routes.map(({type, line}) => {
    const segments = decodeLine(line);
    return {type, paths: segments.map(toWorld), span: type === 'saved' ? 1 : spanOf(worldBounds(segments.flat()))};
  });
  return (lines: RouteLine[], view: Viewport) => {
    const kinds = [...new Set([...routes.map(({type}) => type), ...lines.map(({kind}) => kind)])].map((type) => {
      const own = shapes.filter((shape) => shape.type === type);
      const large = own.filter(({span}) => span * worldWidthPx(view.zoom) > PIN_PX / 2);
      const mounted = lines.filter(({kind}) => kind === type).map(({points}) => toWorld(points));
      return {missing: gapsPx(large.flatMap(({paths}) => paths), mounted, view), stray: gapsPx(mounted, own.flatMap(({paths}) => paths), view)};
    });
    const missing = kinds.flatMap((kind) => kind.missing);
    const worst = (gaps: number[]) => gaps.reduce((most, gap) => Math.max(most, gap), 0);
    return {
      pixels: missing.length,
      missingPx: worst(missing),
      strayPx: worst(kinds.flatMap(({stray}) => stray)),
      closeShare: missing.length ? missing.filter((gap) => gap <= 3).length / missing.length : 1,
    };
  };
}
