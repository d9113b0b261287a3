import {type Area, clearArea, type Insets} from '../geo/fitView';
import {fromScreen, type ScreenPoint, toScreen, type Viewport} from '../geo/mercator';
import {centreOf, gapPx, isInTheWay, type Leader, leadersCross} from './fanGeometry';
import {type FannedStart, PIN_PX, type PinIndex, type Start} from './pinTypes';
import {ringsAround} from './ringsAround';

/** The most starts that one tap shows as pins of their own. */
export const FAN_LIMIT = 12;

const EDGE_PX = PIN_PX / 2 + 4;

/** The members, grouped by the pin that holds them at a zoom. Neither the groups nor their order depend on input order. */
export function groupByPin(index: PinIndex, members: readonly Start[], zoom: number): Start[][] {
  const groups = new Map<string | undefined, Start[]>();
  for (const member of [...members].sort((a, b) => a.id < b.id ? -1 : 1)) {
    const pinId = index.pinHolding(member, zoom)?.id;
    groups.set(pinId, [...groups.get(pinId) ?? [], member]);
  }
  return [...groups.values()];
}

function roomForPins(view: Viewport, insets: Insets): Area {
  const area = clearArea(view, insets, EDGE_PX);
  const edgeOfWorld = (lat: number): number => toScreen({lat, lng: 0}, view).y;
  return {...area, top: Math.max(area.top, edgeOfWorld(90)), bottom: Math.min(area.bottom, edgeOfWorld(-90))};
}

const clash = (a: Leader, b: Leader): boolean => isInTheWay(a.tip, b) || isInTheWay(b.tip, a) || leadersCross(a, b);

/** Four or more pins read as a ring, and a pin inside it as one that slipped. */
function encloses(ring: readonly Leader[], point: ScreenPoint): boolean {
  const centre = centreOf(ring.map(({tip}) => tip));
  return ring.length >= 4 && gapPx(point, centre) < gapPx(ring[0]!.tip, centre) + PIN_PX / 2;
}

/** Gives each group of two or more its own ring. One that has no room takes in the nearest group, and all begin again. */
function layOut(groups: readonly ScreenPoint[][], area: Area): Leader[] {
  const singles = groups.filter((group) => group.length === 1).flat();
  const placed: Leader[] = [];
  const isFree = (leader: Leader): boolean => !singles.some((single) => isInTheWay(single, leader)) && !placed.some((other) => clash(leader, other));
  for (const group of groups.filter(({length}) => length > 1)) {
    const ring = ringsAround(group, area).find((leaders) => leaders.every(isFree) && !singles.some((single) => encloses(leaders, single)));
    if (ring) {
      placed.push(...ring);
      continue;
    }
    const gapTo = (other: ScreenPoint[]): number => gapPx(centreOf(group), centreOf(other));
    const [nearest, ...rest] = groups.filter((other) => other !== group).sort((a, b) => gapTo(a) - gapTo(b));
    return nearest ? layOut([[...group, ...nearest], ...rest], area) : [];
  }
  return placed;
}

/** Where to draw members that share a pin in `view`, so that each shows. Empty if none do, or if they are too many for the room. */
export function planFan(index: PinIndex, members: readonly Start[], view: Viewport, insets: Insets = {}): FannedStart[] {
  if (members.length > FAN_LIMIT) return [];
  const startAt = new Map<ScreenPoint, Start>();
  const groups = groupByPin(index, members, view.zoom).map((group) => group.map((start) => {
    const point = toScreen(start, view);
    startAt.set(point, start);
    return point;
  }));
  return layOut(groups, roomForPins(view, insets)).map(({origin, tip}) => {
    const {id, type, lat, lng} = startAt.get(origin)!;
    return {id, type, ...fromScreen(tip, view), origin: {lat, lng}};
  });
}
