import type {Area} from '../geo/fitView';
import type {PlacedLine} from './drawTile';
import type {PieceStore, Quarters, StoredRoute} from './PieceStore';
import type {IsTimeUp} from './route';
import {Sieve} from './Sieve';

/** A tile of this depth is a few kilometres wide. Sieving deeper first would save later zooms less than it costs the map's opening. */
const TOWN_DEPTH = 12;
/** So few pieces are sieved quicker than they are shared out. */
const FEW_PIECES = 1024;
const USUAL_PIECES_PER_ROUTE = 4;
const PIECES_PER_STEP = 128;

/** A square of the quadtree over one layer's routes. Everything in it is worked out when first needed, and kept. */
export class Tile {
  lines?: PlacedLine[];
  private quarters?: Tile[];
  private edges?: number[];
  private sieve?: Sieve;
  private unsieved?: number[];
  private offered = 0;

  /** Routes that lie wholly inside come in one piece, which spares the wide tiles most of the sharing out. */
  constructor(
    readonly box: Area,
    readonly depth: number,
    private readonly routes: readonly StoredRoute[],
    private readonly pieces: readonly number[],
    private readonly store: PieceStore,
  ) {}

  get isSplit(): boolean {
    return this.quarters !== undefined;
  }

  /** The quarters that any route passes near. */
  split(): Tile[] {
    if (this.quarters) return this.quarters;
    const {box: {left, top, right, bottom}, routes, store} = this;
    const x = (left + right) / 2;
    const y = (top + bottom) / 2;
    const whole: Quarters<StoredRoute> = [[], [], [], []];
    const cut = this.pieces.slice();
    for (let index = 0, count = routes.length; index < count; index++) {
      const route = routes[index]!;
      const isEast = route.left >= x;
      const isSouth = route.top >= y;
      if ((isEast || route.right < x) && (isSouth || route.bottom < y)) whole[(isSouth ? 2 : 0) + (isEast ? 1 : 0)]!.push(route);
      else store.listPieces(route, cut);
    }
    const pieces = store.shareOut(cut, x, y);
    return this.quarters = [
      {left, top, right: x, bottom: y},
      {left: x, top, right, bottom: y},
      {left, top: y, right: x, bottom},
      {left: x, top: y, right, bottom},
    ].map((box, index) => new Tile(box, this.depth + 1, whole[index]!, pieces[index]!, store)).filter((quarter) => quarter.size);
  }

  /** About how many pieces the tile holds. */
  private get size(): number {
    return this.pieces.length + USUAL_PIECES_PER_ROUTE * this.routes.length;
  }

  /**
   * The edges that add ink to this tile, or nothing if time ran out.
   * Years of repeats are sieved once, at town depth; the wider tiles above sieve only what their quarters kept.
   */
  visibleEdges(isTimeUp: IsTimeUp): number[] | undefined {
    if (this.edges) return this.edges;
    const isDone = this.depth >= TOWN_DEPTH || this.size <= FEW_PIECES ? this.sievePieces(isTimeUp) : this.sieveQuarters(isTimeUp);
    if (!isDone) return undefined;
    this.edges = this.sieve?.kept ?? [];
    this.sieve = this.unsieved = undefined;
    return this.edges;
  }

  private sievePieces(isTimeUp: IsTimeUp): boolean {
    const sieve = this.sieve ??= new Sieve(this.box);
    const {store} = this;
    const pieces = this.unsieved ??= this.routes.reduce((list, route) => store.listPieces(route, list), this.pieces.slice());
    while (this.offered < pieces.length) {
      if (this.offered % PIECES_PER_STEP === 0 && isTimeUp()) return false;
      store.offer(pieces[this.offered++]!, sieve);
    }
    return true;
  }

  private sieveQuarters(isTimeUp: IsTimeUp): boolean {
    if (!this.isSplit && isTimeUp()) return false;
    const quarters = this.split();
    for (let quarter; (quarter = quarters[this.offered]); this.offered++) {
      const edges = quarter.visibleEdges(isTimeUp);
      if (!edges || isTimeUp()) return false;
      (this.sieve ??= new Sieve(this.box)).offerQuarter(edges, quarter.box);
    }
    return true;
  }
}
