import type {EntryType} from '@journal/core/entries/entryKinds';
import type {Position} from '@journal/core/geo/position';

export type MapLine = {
  id: string;
  /** One unbroken stretch. The line is redrawn when this is a new array. */
  points: readonly Position[];
  /** A kind of entry gives its colour. A saved route is dashed; a leader ties a fanned pin to its start. */
  kind: EntryType | 'saved' | 'leader';
  emphasis?: 'lit' | 'dimmed';
};
