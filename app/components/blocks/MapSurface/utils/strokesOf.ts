import type {MapStyle} from '@journal/core/members/memberSchemas';
import type {MapLine} from '../types/MapLine';
import {hexByte, lookOfLine, type Stroke} from './lookOfLine';

export type PlacedStroke = {key: string; points: MapLine['points']; color: string; width: number; isDashed: boolean; order: number};

const withAlpha = ({color, opacity = 1}: Stroke): string => color + hexByte(opacity * 255);

/** What to draw, from the bottom up. Glows and casings get only the room that the lines leave under `limit`, lit lines first. */
export function strokesOf(lines: readonly MapLine[], mapStyle: MapStyle, limit: number = Infinity): PlacedStroke[] {
  const drawn = lines.filter(({points}) => points.length > 1).map((line) => ({line, look: lookOfLine(line, mapStyle)}));
  let room = limit - drawn.length;
  return drawn.sort((a, b) => b.look.rank - a.look.rank).flatMap(({line: {id, points}, look: {main, under, isDashed, rank}}) => {
    const place = (part: string, stroke: Stroke, order: number): PlacedStroke =>
      ({key: `${id} ${part}`, points, color: withAlpha(stroke), width: stroke.width, isDashed, order});
    // Apple stacks lines in the order they were added, so a line that gains a casing takes a new key and is added again after it.
    return under && room-- > 0 ? [place('under', under, rank * 2), place('over', main, rank * 2 + 1)] : [place('alone', main, rank * 2 + 1)];
  }).sort((a, b) => a.order - b.order);
}
