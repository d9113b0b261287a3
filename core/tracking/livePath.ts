import type {RoutePoint} from '../entries/entrySchemas';

type Piece = readonly RoutePoint[];

/**
 * A growing path as pieces that share their joints. A new point changes only the short last piece, and full pieces
 * merge like the digits of a binary counter, so a map has few lines to hold and little to redraw.
 */
export type LivePath = readonly Piece[];

const PIECE_POINTS = 32;

function addPoint(pieces: Piece[], point: RoutePoint): void {
  const continues = (): boolean => pieces[pieces.length - 1]?.[0]?.segment === point.segment;
  if (!continues()) {
    pieces.push([point]);
    return;
  }
  let last = pieces.pop()!;
  if (last.length < PIECE_POINTS) {
    pieces.push([...last, point]);
    return;
  }
  while (continues() && pieces[pieces.length - 1]!.length <= last.length) last = pieces.pop()!.concat(last.slice(1));
  pieces.push(last, [last[last.length - 1]!, point]);
}

export function extendPath(path: LivePath, points: readonly RoutePoint[]): LivePath {
  if (points.length === 0) return path;
  const pieces = [...path];
  for (const point of points) addPoint(pieces, point);
  return pieces;
}
