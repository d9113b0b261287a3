import type {Knot} from './joinEdges';

/** Follows every link of a web depth first, using the links up. At a dead end it goes back the way it came, if it may, and otherwise stops. */
function tourFrom(start: Knot, mayRetrace: boolean): Knot[] {
  const tour = [start];
  const wayBack: Knot[] = [];
  let neededLength = 1;
  for (let here: Knot | undefined = start; here;) {
    const next: Knot | undefined = here.links.pop();
    if (next) {
      next.links.splice(next.links.indexOf(here), 1);
      if (mayRetrace) wayBack.push(here);
      neededLength = tour.push(here = next);
    } else if ((here = wayBack.pop())) {
      tour.push(here);
    }
  }
  tour.length = neededLength;
  return tour;
}

/** Paths that together cover a graph: one for each web if they may retrace their steps, which a dashed line may not. */
export function tourKnots(knots: readonly Knot[], mayRetrace: boolean): Knot[][] {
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
