import {mediaIdOf, mediaUrlOf, type Photo} from '@journal/core/media/mediaUrl';
import {and, eq, inArray, type SQL, sql} from 'drizzle-orm';
import {withMemberLocked} from '../accounts/withMemberLocked';
import type {Stores} from '../context';
import type {Database} from '../db/database';
import {media, mediaUses} from '../db/schema/media';
import {members} from '../db/schema/members';
import {idTaken, InvalidFields, notFound} from '../http/refusals';
import {cleanPhoto} from './cleanPhoto';
import {isShownToOthers} from './isShownToOthers';

export type MediaReference = {field: string; url: string};

const photoOf = ({id, width, height}: typeof media.$inferInsert): Photo => ({url: mediaUrlOf(id), width, height});

/** Shown by no entry, and not its owner's profile photo. */
export const IS_UNUSED: SQL = sql`not exists (select from ${mediaUses} where ${mediaUses.mediaId} = ${media.id})
  and not exists (select from ${members} where ${members.id} = ${media.ownerId} and ${members.photoUrl} = ${mediaUrlOf('')} || ${media.id})`;

/** A repeated upload keeps the first picture, and gives it a fresh stay before it counts as abandoned. */
export async function storePhoto({db, files}: Stores, ownerId: string, id: string, upload: Buffer): Promise<Photo> {
  const {jpeg, width, height} = await cleanPhoto(upload);
  return withMemberLocked(db, ownerId, async (tx) => {
    const [held] = await tx.update(media).set({uploadedAt: new Date()}).where(eq(media.id, id)).returning();
    if (held && held.ownerId !== ownerId) throw idTaken();
    if (held) return photoOf(held);
    // Written under the lock, so that an account deleted meanwhile leaves no file behind.
    const stored = {id, ownerId, fileId: await files.write(ownerId, jpeg), width, height};
    await tx.insert(media).values(stored);
    return photoOf(stored);
  });
}

export async function readPhoto({db, files}: Stores, memberId: string, id: string): Promise<Buffer> {
  const [stored] = await db.select().from(media).where(eq(media.id, id));
  const isVisible = stored && (stored.ownerId === memberId || await isShownToOthers(db, stored));
  // Its owner can delete it between the two reads.
  const jpeg = isVisible && await files.readIfPresent(stored.ownerId, stored.fileId);
  if (!jpeg) throw notFound('photo');
  return jpeg;
}

/** The real size of each picture by its URL. Another member's picture is refused just like one that does not exist. */
export async function requireOwnMedia(tx: Database, ownerId: string, references: MediaReference[]): Promise<Map<string, Photo>> {
  const ids = references.map(({url}) => mediaIdOf(url));
  const rows = ids.length ? await tx.select().from(media).where(and(eq(media.ownerId, ownerId), inArray(media.id, ids))) : [];
  const uploads = new Map(rows.map(photoOf).map((photo) => [photo.url, photo]));
  const missing = references.filter(({url}) => !uploads.has(url));
  if (missing.length) throw new InvalidFields(Object.fromEntries(missing.map(({field}) => [field, 'This photo has not been uploaded'])));
  return uploads;
}

/** Deletes those of the pictures that nothing shows, and returns the files to remove after the commit. */
export async function dropUnusedMedia(tx: Database, ids: string[]): Promise<string[]> {
  const rows = ids.length ? await tx.delete(media).where(and(inArray(media.id, ids), IS_UNUSED)).returning({fileId: media.fileId}) : [];
  return rows.map(({fileId}) => fileId);
}
