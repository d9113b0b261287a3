import {planFan} from '../clustering/planFan';
import type {FannedStart, PinIndex, Start} from '../clustering/pinTypes';
import type {Insets} from '../geo/fitView';
import type {Viewport} from '../geo/mercator';
import type {MapContent} from './mapContent';

/** What the member has picked out on the map. It holds ids, so it outlasts any change to the history. */
export type Choice = {
  /** A tapped cluster, the routes under a finger, or one entry sent by "Show on map". */
  of: 'cluster' | 'routes' | 'entry';
  ids: readonly string[];
  /** Where the choice sent the camera. */
  view: Viewport;
};

/** A choice as it stands in today's history. */
export type Chosen = {ids: ReadonlySet<string>; fan: readonly FannedStart[]; zoom: number};

type CameraChange = {view: Viewport; isResting: boolean; isByMember: boolean};

/** Native maps report a slightly different zoom after each pan. A fan has more than this much to spare. */
const ZOOM_DRIFT = 0.02;

export const isSameZoom = (a: number, b: number): boolean => Math.abs(a - b) <= ZOOM_DRIFT;

/** The member's own zooming clears a choice. If the map stops short of where it was sent, the choice settles there. */
export function followCamera(choice: Choice | null, {view, isResting, isByMember}: CameraChange): Choice | null {
  if (!choice || isSameZoom(choice.view.zoom, view.zoom)) return choice;
  if (isByMember) return null;
  return isResting ? {...choice, view} : choice;
}

/** The starts, and any that have since joined their pins; those would otherwise lie hidden under the fan. */
function withPinMates(index: PinIndex, starts: readonly Start[], zoom: number): Start[] {
  const members = new Map<string, Start>();
  for (const start of starts) {
    const pin = members.has(start.id) ? undefined : index.pinHolding(start, zoom);
    if (pin) index.membersOf(pin).forEach((member) => members.set(member.id, member));
  }
  return [...members.values()];
}

/** Null when none of what was chosen is on the map any more. */
export function resolveChoice({of, ids, view}: Choice, content: MapContent, insets: Insets): Chosen | null {
  const kept = ids.flatMap((id) => content.starts.get(id) ?? []);
  const starts = of === 'cluster' ? withPinMates(content.pinIndex, kept, view.zoom) : kept;
  const members = [...starts, ...of === 'routes' ? content.savedRoutes.filter(({id}) => ids.includes(id)) : []];
  if (members.length === 0) return null;
  const chosen = {ids: new Set(members.map(({id}) => id)), fan: [], zoom: view.zoom};
  if (of === 'cluster') return {...chosen, fan: planFan(content.pinIndex, starts, view, insets)};
  // One entry stands in front of its pile, in its true place.
  return of === 'entry' ? {...chosen, fan: starts.map((start) => ({...start, origin: start}))} : chosen;
}
