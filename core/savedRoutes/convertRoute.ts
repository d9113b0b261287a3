import {z} from 'zod';
import {GPS_TYPES} from '../entries/entryKinds';
import type {NewEntry} from '../entries/entrySchemas';
import {pastInstantSchema} from '../input/pastInstantSchema';
import {typedNumber} from '../input/typedNumber';
import type {NewSavedRoute} from './savedRouteSchemas';

const MINUTES_RANGE = 'The duration must be from 1 to 1,440 minutes';

export const conversionSchema = z.object({
  type: z.enum(GPS_TYPES, 'Choose an activity'),
  minutes: typedNumber({example: '45', unit: /min(ute)?s?$/i}).pipe(z.number(MINUTES_RANGE).min(1, MINUTES_RANGE).max(1440, MINUTES_RANGE)),
  startedAt: pastInstantSchema,
});

/** The entry keeps every point of the route, with times spread evenly over the duration. */
export function convertRoute(id: string, {points}: NewSavedRoute, {type, minutes, startedAt}: z.output<typeof conversionSchema>): NewEntry {
  const durationSec = Math.round(minutes * 60);
  const start = Date.parse(startedAt);
  const stepMs = durationSec * 1000 / (points.length - 1);
  return {
    id,
    type,
    source: 'converted',
    startedAt,
    durationSec,
    isPublic: false,
    note: '',
    points: points.map(({lat, lng, segment}, index) => ({lat, lng, segment, t: start + Math.round(index * stepMs), accuracyM: null})),
    tags: [],
  };
}
