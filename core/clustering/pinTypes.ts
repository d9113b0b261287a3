import type {EntryType} from '../entries/entryKinds';
import type {Viewport} from '../geo/mercator';
import type {Position} from '../geo/position';

/** A pin's width, and so the distance within which two pins merge. */
export const PIN_PX = 40;

/** Where an entry began. */
export type Start = Position & {id: string; type: EntryType};

/** One or more starts. It has the id and position of one of them. A type that it lacks is missing or 0. */
export type Pin = Position & {id: string; count: number; typeCounts: Partial<Record<EntryType, number>>};

export type PinIndex = {
  /** The pins in a view and its 40 px margin, each once. */
  pinsIn: (view: Viewport) => Pin[];
  /** The starts of a pin that came from this index. */
  membersOf: (pin: Pin) => Start[];
  /** The pin that holds a start at a zoom, if the start is in the index. Given a pin and a lower zoom, its parent. */
  pinHolding: (start: Position & {id: string}, zoom: number) => Pin | undefined;
};

/** A start drawn at `lat` and `lng`, with a leader line to `origin`, where it really is. */
export type FannedStart = Start & {origin: Position};

export type TapPlan = {
  /** Where the camera goes. */
  view: Viewport;
  fan: FannedStart[];
  /** Whether the list of members opens at once. */
  list: boolean;
};
