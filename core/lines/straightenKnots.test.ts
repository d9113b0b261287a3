import fc from 'fast-check';
import {expect, test} from 'vitest';
import {squaredDistanceToEdge} from './squaredDistanceToEdge';
import {straightenKnots} from './straightenKnots';

function pathOf(points) {
  const knots = points.map(([x, y]) => ({x, y, reach: 1, drift: 0, visits: 2, links: []}));
  knots.forEach((knot, index) => knot.links.push(...[knots[index - 1], knots[index + 1]].filter(Boolean)));
  return knots;
}

const linked = (knots) => knots.filter(({links}) => links.length > 0);

test('a straight street keeps its ends, its corner and its junction', () => {
  const knots = pathOf([[0, 0], [5, 0.1], [10, 0], [15, 0], [20, 0], [20, 5], [20, 10]]);
  const [side] = pathOf([[10, 8]]);
  side.links.push(knots[2]);
  knots[2].links.push(side);
  straightenKnots([...knots, side]);
  expect(linked(knots).map(({x, y}) => [x, y])).toEqual([[0, 0], [10, 0], [20, 0], [20, 10]]);
});

test('no point of a gentle curve ends up over a quarter of a cell from the line, in whatever order its knots come', () => {
  const steps = fc.array(fc.record({turn: fc.integer({min: -2, max: 8}), rank: fc.nat()}), {minLength: 40, maxLength: 80});
  fc.assert(fc.property(steps, (plan) => {
    let [x, y, heading] = [0, 0, 0];
    const knots = pathOf(plan.map(({turn}) => [x += 2 * Math.cos(heading += turn / 100), y += 2 * Math.sin(heading)]));
    straightenKnots(knots.toSorted((a, b) => plan[knots.indexOf(a)].rank - plan[knots.indexOf(b)].rank));
    const edges = linked(knots).flatMap((from) => from.links.map((to) => [from, to]));
    const gapOf = (knot) => Math.min(...edges.map(([a, b]) => squaredDistanceToEdge(knot.x - a.x, knot.y - a.y, b.x - a.x, b.y - a.y))) ** 0.5;
    expect(linked(knots).length).toBeLessThan(0.75 * knots.length);
    expect(Math.max(...knots.map(gapOf))).toBeLessThanOrEqual(0.25);
  }), {seed: 3, numRuns: 200});
});
