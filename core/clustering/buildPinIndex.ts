import {latToY, lngToX, type Viewport} from '../geo/mercator';
import {CELL, gatherSpots} from './gatherSpots';
import {layOutTree, type PinTree} from './layOutTree';
import {type LineUp, lineUpStarts} from './lineUpStarts';
import {mergeRadius, mergeSpots} from './mergeSpots';
import {pinReader} from './pinReader';
import {PIN_PX, type Pin, type PinIndex, type Start} from './pinTypes';
import {pinNodeAbove, searchTree} from './searchTree';
import {sortWestToEast} from './sortWestToEast';

function nodesInView(tree: PinTree, {lat, lng, width, height}: Viewport, radius: number): number[] {
  const halfWidth = (width / 2 / PIN_PX + 1) * radius;
  const halfHeight = (height / 2 / PIN_PX + 1) * radius;
  const x = lngToX(lng) - halfWidth;
  const y = latToY(lat);
  if (!(width > 0 && height > 0 && Number.isFinite(x + y))) return [];
  const top = y - halfHeight;
  const bottom = y + halfHeight;
  if (halfWidth >= 0.5) return searchTree(tree, radius, {left: 0, top, right: 1, bottom});
  const left = x - Math.floor(x);
  const right = left + 2 * halfWidth;
  const nodes = searchTree(tree, radius, {left, top, right, bottom});
  return right < 1 ? nodes : nodes.concat(searchTree(tree, radius, {left: 0, top, right: right - 1, bottom}));
}

function toPinIndex(tree: PinTree, lineUp: LineUp): PinIndex {
  const {runStarts} = tree;
  const {starts} = lineUp;
  const pinAt = pinReader(tree, lineUp);
  const runOf = (node: number, count: number): Start[] => starts.slice(runStarts[node], runStarts[node]! + count);

  function nodeOf({id, lat, lng}: Omit<Start, 'type'>): number | undefined {
    const [x, y] = [lngToX(lng), latToY(lat)];
    return searchTree(tree, 0, {left: x - CELL, top: y - CELL, right: x + CELL, bottom: y + CELL})
      .find((node) => runOf(node, pinAt(node, 0).count).some((start) => start.id === id));
  }

  return {
    pinsIn(view) {
      const radius = mergeRadius(view.zoom);
      const nodes = nodesInView(tree, view, radius);
      const pins = new Array<Pin>(nodes.length);
      for (let i = 0, count = nodes.length; i < count; i++) pins[i] = pinAt(nodes[i]!, radius);
      return pins;
    },
    membersOf(pin) {
      const node = nodeOf(pin);
      return node === undefined ? [] : runOf(node, pin.count);
    },
    pinHolding(start, zoom) {
      const radius = mergeRadius(zoom);
      const node = nodeOf(start);
      return node === undefined ? undefined : pinAt(pinNodeAbove(tree, node, radius), radius);
    },
  };
}

/** Works out the pins of every zoom at once. Starts that are not valid coordinates are left out. */
export function buildPinIndex(starts: readonly Start[]): PinIndex {
  const spots = sortWestToEast(gatherSpots(starts));
  const layout = layOutTree(spots, mergeSpots(starts, spots));
  return toPinIndex(layout.tree, lineUpStarts(starts, spots, layout));
}
