import {ENTRY_KINDS, type EntryType} from '@journal/core/entries/entryKinds';
import type {MapStyle} from '@journal/core/members/memberSchemas';
import type {MapLine} from '../types/MapLine';
import {MAP_COLORS} from './mapColors';

export type Stroke = {color: string; width: number; opacity?: number};

/** `under` is a wider stroke beneath the line: a glow at night, a casing by day. Higher ranks cover lower ones. */
export type LineLook = {main: Stroke; under?: Stroke; isDashed: boolean; rank: number};

/** A dash and the gap after it, in line widths. */
export const DASH = [2.5, 2];

const DIMMED_SHARE = 0.25;

export const hexByte = (value: number): string => Math.round(value).toString(16).padStart(2, '0');

export const colorOfKind = (type: EntryType, mapStyle: MapStyle): string => ENTRY_KINDS[type][mapStyle === 'night' ? 'glow' : 'color'];

export const colorOfLine = (kind: MapLine['kind'], mapStyle: MapStyle): string =>
  kind === 'saved' || kind === 'leader' ? MAP_COLORS[mapStyle].saved : colorOfKind(kind, mapStyle);

/** Mixed with the ground rather than see-through, which would darken again wherever a line doubles back. */
function faded(color: string, ground: string): string {
  const channel = (hex: string, at: number): number => parseInt(hex.slice(at, at + 2), 16);
  return `#${[1, 3, 5].map((at) => hexByte(DIMMED_SHARE * channel(color, at) + (1 - DIMMED_SHARE) * channel(ground, at))).join('')}`;
}

export function lookOfLine({kind, emphasis}: MapLine, mapStyle: MapStyle): LineLook {
  const color = colorOfLine(kind, mapStyle);
  const isDashed = kind === 'saved';
  const isLit = emphasis === 'lit';
  if (kind === 'leader') return {main: {color, width: 1.5}, isDashed, rank: 4};
  if (emphasis === 'dimmed') return {main: {color: faded(color, MAP_COLORS[mapStyle].land), width: 2}, isDashed, rank: 0};
  if (isDashed) return {main: {color, width: isLit ? 3.5 : 2.5}, isDashed, rank: isLit ? 3 : 1};
  const rank = isLit ? 3 : 2;
  if (mapStyle === 'night') {
    return {main: {color, width: isLit ? 3 : 1.75}, under: {color, opacity: isLit ? 0.26 : 0.16, width: isLit ? 11 : 8}, isDashed, rank};
  }
  if (isLit) return {main: {color, width: 3.5}, under: {color: MAP_COLORS.standard.pin, width: 6.5}, isDashed, rank};
  return {main: {color, width: 2.25}, isDashed, rank};
}
