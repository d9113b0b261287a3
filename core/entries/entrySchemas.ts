import {z} from 'zod';
import {positionSchema} from '../geo/position';
import {gymSetSchema} from '../gym/gymSchemas';
import {idSchema, instantSchema, listSchema, requiredTextSchema, textSchema} from '../input/fieldSchemas';
import {LIMITS} from '../limits';
import {mediaUrlSchema, photoSchema} from '../media/mediaUrl';
import {pokerHandSchema} from '../poker/pokerHandSchema';
import {shaveSchema} from '../shave/shaveSchema';
import {GPS_TYPES} from './entryKinds';

export const routePointSchema = positionSchema.extend({
  t: z.number().min(0).max(8.64e15),
  accuracyM: z.number().nullable().default(null),
  segment: z.int32().min(0).default(0),
});

export const tagSchema = positionSchema.extend({
  id: idSchema,
  label: requiredTextSchema('A label', LIMITS.tagLabelLength),
  photoUrl: mediaUrlSchema.optional(),
});

export const noteSchema = textSchema('A note', LIMITS.noteLength);

export const entryPhotosSchema = listSchema(photoSchema, 'photos', LIMITS.photosPerEntry).min(1, 'Add at least one photo');

const common = {
  id: idSchema,
  source: z.enum(['tracked', 'converted', 'manual']),
  startedAt: instantSchema,
  durationSec: z.int32('The duration must be whole seconds').min(0, 'The duration cannot be negative'),
  isPublic: z.boolean().default(false),
  note: noteSchema.default(''),
};

const gps = z.object({...common, type: z.enum(GPS_TYPES), routeImageUrl: mediaUrlSchema.optional()});
const gym = z.object({...common, type: z.literal('gym'), sets: listSchema(gymSetSchema, 'sets', LIMITS.setsPerEntry).default([])});
const photo = z.object({...common, type: z.literal('photo'), photos: entryPhotosSchema});
const shave = z.object({...common, type: z.literal('shave'), shave: shaveSchema});
const poker = z.object({...common, type: z.literal('poker'), poker: pokerHandSchema});

const track = {
  points: listSchema(routePointSchema, 'points', LIMITS.pointsPerEntry).default([]),
  tags: listSchema(tagSchema, 'tags', LIMITS.tagsPerEntry).default([]),
};

const measures = {
  distanceM: z.number(),
  /** The first kept point; an entry with no points has no pin. */
  start: positionSchema.nullable(),
  /** The simplified path: one encoded polyline for each stretch between pauses. */
  line: z.array(z.string()),
};

/** What a device saves and `POST /entries` takes. */
export const newEntrySchema = z.discriminatedUnion('type', [gps.extend(track), gym, photo, shave, poker]);

/** What the history holds: all of an entry but its points and tags. */
export const entrySummarySchema = z.discriminatedUnion('type', [gps.extend(measures), gym, photo, shave, poker]);

export const fullEntrySchema = z.discriminatedUnion('type', [gps.extend({...measures, ...track}), gym, photo, shave, poker]);

export const entryEditSchema = z.object({note: noteSchema.optional(), isPublic: z.boolean().optional()});

export type RoutePoint = z.infer<typeof routePointSchema>;
export type Tag = z.infer<typeof tagSchema>;
export type NewEntry = z.infer<typeof newEntrySchema>;
export type EntrySummary = z.infer<typeof entrySummarySchema>;
export type FullEntry = z.infer<typeof fullEntrySchema>;
export type EntryEdit = z.infer<typeof entryEditSchema>;
export type GpsSummary = Extract<EntrySummary, {distanceM: number}>;
export type SummaryOf<Type extends EntrySummary['type']> = Extract<EntrySummary, {type: Type}>;
export type LoggedSummary = Exclude<EntrySummary, GpsSummary>;
