import {Dice} from '../../testing/Dice';
import {generateHistory} from '../../../scripts/demo/generateHistory';
import {completeEntry} from '../../entries/completeEntry';
import type {GpsSummary} from '../../entries/entrySchemas';
import {lngToX, xToLng} from '../../geo/mercator';
import type {Position} from '../../geo/position';
import {decodeLine} from '../decodeLine';
import {outlineTrack} from '../outlineTrack';

/** The demo member's outings, newest first. */
export function routesFromOneDoor(outings: number): GpsSummary[] {
  const routes: GpsSummary[] = [];
  for (const entry of generateHistory({outings, now: 1.8e12})) {
    const {summary} = completeEntry(entry);
    if ('line' in summary) routes.push(summary);
  }
  return routes.reverse();
}

/** The same shape, turned and moved to start somewhere else. */
export function moveRoute(route: GpsSummary, start: Position, turn: number = 0): GpsSummary {
  const segments = decodeLine(route.line).map((segment) => segment.map(({lat, lng}) => {
    const [east, north] = [lng - route.start!.lng, lat - route.start!.lat];
    return {
      lat: start.lat + east * Math.sin(turn) + north * Math.cos(turn),
      lng: xToLng(lngToX(start.lng + east * Math.cos(turn) - north * Math.sin(turn))),
    };
  }));
  return {...route, start, line: outlineTrack(segments)};
}

/** No two share a door or a street: the hardest case, as nothing repeats. */
export function spreadOverCity(routes: GpsSummary[]): GpsSummary[] {
  const dice = new Dice(2);
  return routes.map((route) => moveRoute(route, {lat: dice.between(51.35, 51.65), lng: dice.between(-0.35, 0.15)}, dice.between(0, 7)));
}

/** Ten outings in each of many towns. */
export function spreadOverTrips(routes: GpsSummary[]): GpsSummary[] {
  const dice = new Dice(3);
  const towns = Array.from({length: routes.length / 10}, () => ({lat: dice.between(38, 58), lng: dice.between(-8, 28)}));
  return routes.map((route, index) => moveRoute(route, towns[index % towns.length]!, dice.between(0, 7)));
}

/** Where most routes start, to within some tens of metres. */
export function busiestStart(routes: GpsSummary[]): Position {
  const piles = new Map<string, Position[]>();
  for (const {start} of routes) {
    const key = `${start!.lat.toFixed(3)} ${start!.lng.toFixed(3)}`;
    if (!piles.get(key)?.push(start!)) piles.set(key, [start!]);
  }
  return [...piles.values()].sort((a, b) => b.length - a.length)[0]![0]!;
}
