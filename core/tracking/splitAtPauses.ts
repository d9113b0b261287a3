/** Groups points into the stretches between pauses. */
export function splitAtPauses<Point extends {segment: number}>(points: readonly Point[]): Point[][] {
  const segments: Point[][] = [];
  let current: Point[] = [];
  for (const point of points) {
    if (point.segment !== current[0]?.segment) segments.push(current = []);
    current.push(point);
  }
  return segments;
}
