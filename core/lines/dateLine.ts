import {latToY, yToLat} from '../geo/mercator';
import type {Position} from '../geo/position';

/** The copy of a longitude, some whole turns away, that is nearest to another. */
export const lngNear = (lng: number, other: number): number => lng + 360 * Math.round((other - lng) / 360);

/** Lets longitudes run on past ±180, across pauses too, so that a path over the date line is in one piece. For images and bounds. */
export function unwrapSegments(segments: readonly (readonly Position[])[]): Position[][] {
  let previousLng: number | undefined;
  return segments.map((segment) => segment.map(({lat, lng}) => {
    previousLng = lngNear(lng, previousLng ?? lng);
    return {lat, lng: previousLng};
  }));
}

/** Cuts a path where it crosses the date line, for maps that take longitudes within ±180 only. Every part has two points or more. */
export function cutAtDateLine(segments: readonly (readonly Position[])[]): Position[][] {
  const parts: Position[][] = [];
  for (const segment of segments) {
    let part: Position[] = [];
    parts.push(part);
    segment.forEach((to, index) => {
      const from = segment[index - 1];
      if (from && Math.abs(to.lng - from.lng) > 180) {
        const edge = Math.sign(from.lng) * 180;
        const share = (edge - from.lng) / (to.lng + 2 * edge - from.lng) || 0;
        const lat = yToLat(latToY(from.lat) + share * (latToY(to.lat) - latToY(from.lat)));
        part.push({lat, lng: edge});
        parts.push(part = [{lat, lng: -edge}]);
      }
      part.push(to);
    });
  }
  return parts.filter((part) => part.length > 1);
}
