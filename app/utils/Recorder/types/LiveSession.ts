import type {Tag} from '@journal/core/entries/entrySchemas';
import type {GymSet} from '@journal/core/gym/gymSchemas';
import type {LivePath} from '@journal/core/tracking/livePath';
import type {Session} from '@journal/core/tracking/session';
import type {Signal} from '@journal/core/tracking/takeFixes';

export type LiveSet = GymSet & {id: string};

export type LiveSession = Session & {
  distanceM: number;
  path: LivePath;
  tags: readonly Tag[];
  sets: readonly LiveSet[];
  /** `unstored`: the device refused the last write, and the fixes wait in memory. */
  signal: Signal | 'unstored';
};
