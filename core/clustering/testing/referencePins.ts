import {latToY, lngToX} from '../../geo/mercator';
import type {Start} from '../pinTypes';

type Group = {lead: Start; members: Start[]};

const CELLS_PER_WORLD = 1 / (28 / 2 ** 29);

function squaredGap(a: Start, b: Start): number {
  const [west, east] = [lngToX(Math.min(a.lng, b.lng)), lngToX(Math.max(a.lng, b.lng))];
  const [dx, dy] = [Math.min(east - west, west + 1 - east), latToY(a.lat) - latToY(b.lat)];
  return dx * dx + dy * dy;
}

/** The rules done the slow and obvious way, for one zoom: each pin's id, and the sorted ids of its starts. */
export function referencePins(starts: readonly Start[], zoom: number): Record<string, string[]> {
  const cells = new Map<string, Group>();
  for (const start of [...starts].sort((a, b) => a.id < b.id ? -1 : 1)) {
    const cell = [lngToX(start.lng), latToY(start.lat)].map((unit) => Math.floor(unit * CELLS_PER_WORLD)).join();
    if (!cells.has(cell)) cells.set(cell, {lead: start, members: []});
    cells.get(cell)!.members.push(start);
  }

  const groups = [...cells.values()];
  const pairs = groups
    .flatMap((a, i) => groups.slice(i + 1).map((b) => ({a, b, squared: squaredGap(a.lead, b.lead)})))
    .filter(({squared}) => Math.sqrt(squared) < 40 / (256 * 2 ** zoom))
    .sort((p, q) => p.squared - q.squared);
  const standing = new Set(groups);
  for (const {a, b} of pairs) {
    if (!standing.has(a) || !standing.has(b)) continue;
    const [heavier, lighter] = b.members.length > a.members.length ? [b, a] : [a, b];
    heavier.members.push(...lighter.members);
    standing.delete(lighter);
  }
  return Object.fromEntries([...standing].map(({lead, members}) => [lead.id, members.map(({id}) => id).sort()]));
}
