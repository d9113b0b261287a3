/** From a point to the nearest point of the edge between (0, 0) and (edgeX, edgeY). */
export function squaredDistanceToEdge(x: number, y: number, edgeX: number, edgeY: number): number {
  const along = (x * edgeX + y * edgeY) / (edgeX * edgeX + edgeY * edgeY);
  // An edge of no length gives NaN, which counts as its start.
  const share = along > 1 ? 1 : along > 0 ? along : 0;
  const offX = x - share * edgeX;
  const offY = y - share * edgeY;
  return offX * offX + offY * offY;
}
