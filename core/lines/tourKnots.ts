import type {Knot} from './joinEdges';

/** Follows every link of a web depth first, using the links up. At a dead end it goes back the way it came, if it may, and otherwise stops. */
function tourFrom(start: Knot, mayRetrace: boolean): Knot[] {
  const tour = [start];
  const wayBack: Knot[] = [];
  let neededLength = 1;
  for (let here: Knot | undefined = start; here;) {
    const next: Knot | undefined = here.links.pop();
    if (next) {
      const {links} = next;
      links[links.indexOf(here)] = links[links.length - 1]!;
      links.pop();
      if (mayRetrace) wayBack.push(here);
      neededLength = tour.push(here = next);
    } else if ((here = wayBack.pop())) {
      tour.push(here);
    }
  }
  tour.length = neededLength;
  return tour;
}

/** Retracing fills the gaps between dashes, so a dashed web is drawn stroke by stroke until that would take too many lines. */
const MOST_DASHED_LOOSE_ENDS = 30;

/** Paths that together cover a graph, normally one for each web. */
export function tourKnots(knots: readonly Knot[], isDashed: boolean): Knot[][] {
  const mayRetrace = !isDashed || knots.filter(({links}) => links.length % 2).length > MOST_DASHED_LOOSE_ENDS;
  const tours: Knot[][] = [];
  // From a loose end, a plain path is drawn in one go.
  knots.forEach((knot) => {
    if (knot.links.length % 2) tours.push(tourFrom(knot, mayRetrace));
  });
  knots.forEach((knot) => {
    while (knot.links.length) tours.push(tourFrom(knot, mayRetrace));
  });
  return tours;
}
