import type {Area} from '../geo/fitView';
import type {PlacedLine} from './drawTile';
import {BOTTOM, LEFT, type PieceStore, RIGHT, TOP} from './PieceStore';
import type {IsTimeUp} from './route';
import {Sieve} from './Sieve';

/** At this depth a cell is a few metres, about the error of GPS, so repeats of a street fall into the same few cells. */
const STREET_DEPTH = 14;
/** So few pieces are sieved quicker than they are shared out. */
const FEW_PIECES = 256;
const PIECES_PER_STEP = 128;

/** A square of the quadtree over one layer's routes. Everything in it is worked out when first needed, and kept. */
export class Tile {
  lines?: PlacedLine[];
  private quarters?: Tile[];
  private edges?: number[];
  private sieve?: Sieve;
  private offered = 0;

  constructor(readonly box: Area, readonly depth: number, private readonly pieces: readonly number[], private readonly store: PieceStore) {}

  get isSplit(): boolean {
    return this.quarters !== undefined;
  }

  /** The quarters that any route passes near. */
  split(): Tile[] {
    if (this.quarters) return this.quarters;
    const {left, top, right, bottom} = this.box;
    const x = (left + right) / 2;
    const y = (top + bottom) / 2;
    const {pieces, store: {numbers}} = this;
    const [northWest, northEast, southWest, southEast]: [number[], number[], number[], number[]] = [[], [], [], []];
    for (let index = 0; index < pieces.length; index++) {
      const piece = pieces[index]!;
      const isWest = numbers[piece + LEFT]! < x;
      const isEast = numbers[piece + RIGHT]! >= x;
      if (numbers[piece + TOP]! < y) {
        if (isWest) northWest.push(piece);
        if (isEast) northEast.push(piece);
      }
      if (numbers[piece + BOTTOM]! >= y) {
        if (isWest) southWest.push(piece);
        if (isEast) southEast.push(piece);
      }
    }
    return this.quarters = [
      new Tile({left, top, right: x, bottom: y}, this.depth + 1, northWest, this.store),
      new Tile({left: x, top, right, bottom: y}, this.depth + 1, northEast, this.store),
      new Tile({left, top: y, right: x, bottom}, this.depth + 1, southWest, this.store),
      new Tile({left: x, top: y, right, bottom}, this.depth + 1, southEast, this.store),
    ].filter((quarter) => quarter.pieces.length);
  }

  /**
   * The edges that add ink to this tile, or nothing if time ran out.
   * Years of repeats are sieved once, at street depth; the wider tiles above sieve only what their quarters kept.
   */
  visibleEdges(isTimeUp: IsTimeUp): number[] | undefined {
    if (this.edges) return this.edges;
    const isDone = this.depth >= STREET_DEPTH || this.pieces.length <= FEW_PIECES ? this.sievePieces(isTimeUp) : this.sieveQuarters(isTimeUp);
    if (!isDone) return undefined;
    this.edges = this.sieve?.kept ?? [];
    this.sieve = undefined;
    return this.edges;
  }

  private sievePieces(isTimeUp: IsTimeUp): boolean {
    const sieve = this.sieve ??= new Sieve(this.box);
    while (this.offered < this.pieces.length) {
      if (this.offered % PIECES_PER_STEP === 0 && isTimeUp()) return false;
      sieve.offerPiece(this.store.numbers, this.pieces[this.offered++]!);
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
