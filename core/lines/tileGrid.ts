export const TILE_PX = 512;

/** A tile is this many cells across. A cell is narrower than a line, so what passes through an inked cell is already drawn. */
export const GRID = 256;

/** Edges are flat lists of numbers: start x and y, end x and y (in cells from the tile's corner), and their route's reach. */
export const EDGE_FIELDS = 5;

/** Past this many edges a tile is a tangle in which no one can follow a line, and it is drawn more loosely. */
const CROWDED_EDGES = 2500;

export const isCrowded = (edges: readonly number[]): boolean => edges.length > CROWDED_EDGES * EDGE_FIELDS;

/** How many equal steps take an edge through its cells without a jump of more than `cells`. */
export function stepsAlong(dx: number, dy: number, cells: number): number {
  const across = dx < 0 ? -dx : dx;
  const down = dy < 0 ? -dy : dy;
  return ((across > down ? across : down) / cells | 0) + 1;
}
