import {toScreen, type Viewport} from '../geo/mercator';
import type {Position} from '../geo/position';

/** A phone's map slows with every marker. */
export const MOST_PLACE_PINS = 100;

const FIRST_CELL_PX = 16;

/**
 * The places to draw on a map. A few are all drawn. Of many, those within half a screen of the view are,
 * and if that is still too many, one from each cell of a grid. `favoured` wins its cell.
 */
export function placesToPin<Place extends Position>(places: readonly Place[], view: Viewport, favoured?: Place): readonly Place[] {
  if (places.length <= MOST_PLACE_PINS) return places;
  let shown = places.map((place) => ({place, ...toScreen(place, view)}))
    .filter(({x, y}) => Math.abs(x - view.width / 2) <= view.width && Math.abs(y - view.height / 2) <= view.height)
    .sort((a, b) => Number(a.place === favoured) - Number(b.place === favoured));
  for (let cellPx = FIRST_CELL_PX; shown.length > MOST_PLACE_PINS; cellPx *= 2) {
    // The grid is laid from a place and not from the view, so that panning keeps the same pins.
    const origin = toScreen(places[0]!, view);
    const cells = new Map(shown.map((pin) => [[pin.x - origin.x, pin.y - origin.y].map((px) => Math.floor(px / cellPx)).join(), pin]));
    shown = [...cells.values()];
  }
  return shown.map(({place}) => place);
}
