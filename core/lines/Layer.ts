import type {Area} from '../geo/fitView';
import {overlaps} from './box';
import {drawTile} from './drawTile';
import type {PieceStore, StoredRoute} from './PieceStore';
import type {IsTimeUp, Route, RouteLine} from './route';
import type {Shape} from './Shape';
import {Tile} from './Tile';

const WORLD = {left: 0, top: 0, right: 1, bottom: 1};
const SHAPES_PER_STEP = 16;

/** What one call wants: the lines of the tiles at a depth that lie in any of the boxes. */
export type LineSearch = {boxes: Area[]; depth: number; isTimeUp: IsTimeUp; found: RouteLine[]};

let layerCount = 0;

/** A fixed set of routes of one kind, drawn together. */
export class Layer {
  private readonly id = `routes-${layerCount++}`;
  private readonly decoded: StoredRoute[] = [];
  private readonly root: Tile;

  constructor(readonly kind: Route['type'], readonly shapes: readonly Shape[], store: PieceStore) {
    this.root = new Tile(WORLD, 0, this.decoded, [], store);
  }

  /** Adds the layer's lines to the search; false if time ran out. */
  collect(search: LineSearch): boolean {
    const {decoded, shapes} = this;
    while (decoded.length < shapes.length) {
      if (decoded.length % SHAPES_PER_STEP === 0 && search.isTimeUp()) return false;
      decoded.push(shapes[decoded.length]!.decode());
    }
    return this.collectFrom(this.root, search);
  }

  private collectFrom(tile: Tile, search: LineSearch): boolean {
    const isWanted = (box: Area): boolean => search.boxes.some((wanted) => overlaps(wanted, box));
    if (!isWanted(tile.box)) return true;
    if (tile.depth < search.depth) {
      if (!tile.isSplit && search.isTimeUp()) return false;
      return tile.split().every((quarter) => this.collectFrom(quarter, search));
    }
    if (!tile.lines) {
      const edges = tile.visibleEdges(search.isTimeUp);
      if (!edges || search.isTimeUp()) return false;
      const across = 2 ** tile.depth;
      tile.lines = drawTile(edges, tile.box, this.kind, `${this.id}/${tile.depth}/${tile.box.left * across}/${tile.box.top * across}`);
    }
    for (const {line, box} of tile.lines) {
      if (isWanted(box)) search.found.push(line);
    }
    return true;
  }
}
