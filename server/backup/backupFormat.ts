import {z} from 'zod';

export const FORMAT = 'activity-tracking-social-backup';
/** Raise it when the layout changes, and keep reading the older ones. A new table or column is no such change. */
export const FORMAT_VERSION = 1;

export const MANIFEST_NAME = 'manifest.json';

/** `schema` names the last migration that the rows had been through. */
export const manifestSchema = z.object({format: z.literal(FORMAT), version: z.int(), schema: z.string(), createdAt: z.iso.datetime()});

export type Manifest = z.infer<typeof manifestSchema>;
export type PhotoFile = {ownerId: string; fileId: string};

const ROWS_NAME = /^tables\/(\w+)\/\d+\.json$/;
const PHOTO_NAME = /^media\/([\da-f-]{36})\/([\da-f-]{36})\.jpg$/;

export const nameOfRows = (table: string, part: number): string => `tables/${table}/${part}.json`;

export const tableOfName = (name: string): string | undefined => ROWS_NAME.exec(name)?.[1];

export const nameOfPhoto = ({ownerId, fileId}: PhotoFile): string => `media/${ownerId}/${fileId}.jpg`;

export function photoOfName(name: string): PhotoFile | undefined {
  const [, ownerId, fileId] = PHOTO_NAME.exec(name) ?? [];
  return ownerId && fileId ? {ownerId, fileId} : undefined;
}
