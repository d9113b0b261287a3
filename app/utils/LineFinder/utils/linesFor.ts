import type {IsTimeUp} from '@journal/core/lines/route';
import type {FoundLines, LineQuery} from '../types/LineFinder';

/** Nothing if there is no view, or if time ran out. */
export function linesFor({index, view, types, ids}: LineQuery, isTimeUp: IsTimeUp): FoundLines | undefined {
  const all = view && index.linesIn(view, {types}, isTimeUp);
  const lit = all && (ids ? index.linesIn(view, {types, ids}, isTimeUp) : []);
  return lit && {all, lit};
}
