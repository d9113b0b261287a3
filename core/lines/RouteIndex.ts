import {GPS_TYPES} from '../entries/entryKinds';
import {latToY, lngToX, MAX_ZOOM, type Viewport, worldWidthPx} from '../geo/mercator';
import type {Position} from '../geo/position';
import {boxesAround} from './box';
import {Layer, type LineSearch} from './Layer';
import {PieceStore} from './PieceStore';
import type {IsTimeUp, Route, RouteChoice, RouteLine} from './route';
import {Shape} from './Shape';

/** From the bottom of the drawing to the top. */
const KINDS: readonly Route['type'][] = ['saved', ...GPS_TYPES];
/** Lines this far off screen are mounted, ready for a pan. */
const MARGIN_PX = 64;
/** New routes go into a small layer of their own, so the large one stays as it is, until there are this many. */
const MOST_RECENT = 100;
const PRESS_PX = 12;
/** A press that is on no route still finds one within a 44 px target. */
const NEAR_MISS_PX = 22;

/** The layers that draw these shapes: those of `before` that still hold, and one for the rest. */
function layersFor(kind: Route['type'], shapes: Shape[], before: Layer[], store: PieceStore): Layer[] {
  if (!shapes.length) return [];
  const rest = new Set(shapes);
  const [settled, recent] = before;
  const isIntact = (layer: Layer): boolean => layer.shapes.every((shape) => rest.has(shape));
  if (!settled || !isIntact(settled) || shapes.length - settled.shapes.length > MOST_RECENT) return [new Layer(kind, shapes, store)];
  for (const shape of settled.shapes) rest.delete(shape);
  if (!rest.size) return [settled];
  return [settled, recent?.shapes.length === rest.size && isIntact(recent) ? recent : new Layer(kind, Array.from(rest), store)];
}

/** Works out which lines draw a history's routes in a view. It does no work until asked, and keeps what it has done. */
export class RouteIndex {
  private readonly store: PieceStore;
  // Until `catchUp`, these three are those of an earlier index.
  private shapes: ReadonlyMap<string, Shape>;
  private layers: Layer[];
  private chosen?: {ids: ReadonlySet<string>; layers: Layer[]};
  private isCaughtUp = false;

  /** Work on the routes that `previous` also has is carried over, and their lines keep their identity. */
  constructor(readonly routes: readonly Route[], previous?: RouteIndex) {
    this.store = previous?.store ?? new PieceStore();
    this.shapes = previous?.shapes ?? new Map();
    this.layers = previous?.layers ?? [];
    this.chosen = previous?.chosen;
  }

  /** The lines to mount. With `isTimeUp`, nothing if it stopped the work: call again to carry on. */
  linesIn(view: Viewport, choice?: RouteChoice): RouteLine[];
  linesIn(view: Viewport, choice: RouteChoice, isTimeUp: IsTimeUp): RouteLine[] | undefined;
  linesIn(view: Viewport, {types, ids}: RouteChoice = {}, isTimeUp: IsTimeUp = () => false): RouteLine[] | undefined {
    this.catchUp();
    if (ids && this.chosen?.ids !== ids) this.chosen = {ids, layers: this.arrange(ids, this.chosen?.layers)};
    const scale = worldWidthPx(view.zoom);
    // The first step is free, so even a caller that is always out of time gets there.
    let steps = 0;
    const search: LineSearch = {
      boxes: boxesAround(lngToX(view.lng), latToY(view.lat), (view.width / 2 + MARGIN_PX) / scale, (view.height / 2 + MARGIN_PX) / scale),
      depth: Math.max(0, Math.min(MAX_ZOOM, Math.round(view.zoom)) - 1),
      isTimeUp: () => steps++ > 0 && isTimeUp(),
      found: [],
    };
    const layers = (ids ? this.chosen!.layers : this.layers).filter(({kind}) => !types || types.has(kind));
    return layers.every((layer) => layer.collect(search)) ? search.found : undefined;
  }

  /** Decodes every route now, and not when it is first needed. */
  decode(): void {
    this.catchUp();
    this.shapes.forEach((shape) => shape.decode());
  }

  /** Every route under a press, mounted or not, in the order they were given. */
  routesAt(press: Position, zoom: number, types?: RouteChoice['types']): Route[] {
    this.catchUp();
    const scale = worldWidthPx(zoom);
    const boxes = boxesAround(lngToX(press.lng), latToY(press.lat), NEAR_MISS_PX / scale, NEAR_MISS_PX / scale);
    const near: {route: Route; px: number}[] = [];
    this.shapes.forEach((shape) => {
      if (types && !types.has(shape.route.type)) return;
      const px = scale * boxes.reduce((least, box) => Math.min(least, shape.distanceWithin(box)), Infinity);
      if (px <= NEAR_MISS_PX) near.push({route: shape.route, px});
    });
    const under = near.filter(({px}) => px <= PRESS_PX);
    return (under.length ? under : near).map(({route}) => route);
  }

  /** Positions whose bounds are those of the chosen routes, for fitting the camera. */
  cornersOf({types, ids}: RouteChoice = {}): Position[] {
    this.catchUp();
    return this.shapesOf(ids).filter(({route}) => !types || types.has(route.type)).flatMap((shape) => shape.corners());
  }

  private catchUp(): void {
    if (this.isCaughtUp) return;
    this.isCaughtUp = true;
    const shapes = new Map<string, Shape>();
    for (const route of this.routes) {
      const known = this.shapes.get(route.id);
      shapes.set(route.id, known?.isShapeOf(route) ? known : new Shape(route, this.store));
    }
    this.shapes = shapes;
    this.layers = this.arrange(undefined, this.layers);
    this.chosen &&= {ids: this.chosen.ids, layers: this.arrange(this.chosen.ids, this.chosen.layers)};
  }

  private shapesOf(ids: RouteChoice['ids']): Shape[] {
    return Array.from(this.shapes.values()).filter(({route}) => !ids || ids.has(route.id));
  }

  private arrange(ids: RouteChoice['ids'], before: Layer[] = []): Layer[] {
    const shapes = this.shapesOf(ids);
    return KINDS.flatMap((kind) =>
      layersFor(kind, shapes.filter(({route}) => route.type === kind), before.filter((layer) => layer.kind === kind), this.store));
  }
}
