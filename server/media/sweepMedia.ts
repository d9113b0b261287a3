import {and, eq, lt} from 'drizzle-orm';
import {withMemberLocked} from '../accounts/withMemberLocked';
import type {Stores} from '../context';
import {media} from '../db/schema/media';
import {members} from '../db/schema/members';
import {Refusal} from '../http/refusals';
import {IS_UNUSED} from './mediaQueries';

/** A picture is uploaded before its entry, and a device can go offline between the two. */
export const UNUSED_GRACE_MS = 30 * 86_400_000;

/**
 * Removes uploads that no entry came for, and files that a crash left without a row. Only the folders of known
 * members are entered, so starting on the wrong database costs nobody's photos.
 */
export async function sweepMedia({db, files}: Stores, now: number): Promise<void> {
  const cutoff = new Date(now - UNUSED_GRACE_MS);
  for (const {id: ownerId} of await db.select({id: members.id}).from(members)) {
    const fileIds = await files.list(ownerId);
    if (fileIds.length === 0) continue;
    const kept = await withMemberLocked(db, ownerId, async (tx) => {
      await tx.delete(media).where(and(eq(media.ownerId, ownerId), lt(media.uploadedAt, cutoff), IS_UNUSED));
      return tx.select({fileId: media.fileId}).from(media).where(eq(media.ownerId, ownerId));
    // An account that was deleted since the list was read took its files with it.
    }).catch((error: unknown) => error instanceof Refusal ? [] : Promise.reject(error));
    const keptIds = new Set(kept.map(({fileId}) => fileId));
    await files.removeIfOlder(ownerId, fileIds.filter((fileId) => !keptIds.has(fileId)), cutoff);
  }
}
