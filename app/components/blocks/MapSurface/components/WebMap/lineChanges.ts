import {lngNear} from '@journal/core/lines/dateLine';
import type {MapStyle} from '@journal/core/members/memberSchemas';
import type {Feature} from 'geojson';
import type {MapLine} from '../../types/MapLine';
import {lookOfLine} from '../../utils/lookOfLine';

export type Drawing = {lines: readonly MapLine[]; mapStyle: MapStyle};

/** Longitudes run on past ±180, so that a line crosses the date line the short way. */
function coordinatesOf({points}: MapLine): number[][] {
  const coordinates = new Array<number[]>(points.length);
  for (let index = 0, previous = points[0]!.lng; index < points.length; index++) {
    const {lat, lng} = points[index]!;
    previous = lng - previous > 180 || previous - lng > 180 ? lngNear(lng, previous) : lng;
    coordinates[index] = [previous, lat];
  }
  return coordinates;
}

function featureOf(line: MapLine, mapStyle: MapStyle): Feature {
  const {main, under, isDashed, rank} = lookOfLine(line, mapStyle);
  const properties = {id: line.id, isDashed, rank, color: main.color, width: main.width};
  return {
    type: 'Feature',
    properties: under ? {...properties, underColor: under.color, underWidth: under.width} : properties,
    geometry: {type: 'LineString', coordinates: coordinatesOf(line)},
  };
}

const drawable = ({lines}: Drawing): MapLine[] => lines.filter(({points}) => points.length > 1);

/** What MapLibre must be told to get from one drawing to the next. Lines that have not changed are not read. */
export function lineChanges(before: Drawing, after: Drawing): {remove: string[]; add: Feature[]} {
  const stale = new Map(drawable(before).map((line) => [line.id, line]));
  const add: Feature[] = [];
  for (const line of drawable(after)) {
    const old = before.mapStyle === after.mapStyle ? stale.get(line.id) : undefined;
    if (old?.points === line.points && old.kind === line.kind && old.emphasis === line.emphasis) stale.delete(line.id);
    else add.push(featureOf(line, after.mapStyle));
  }
  return {remove: [...stale.keys()], add};
}
