import {mediaUrlOf} from '@journal/core/media/mediaUrl';
import {hiddenZonesOf, isInView} from '@journal/core/people/hiddenZones';
import {and, eq} from 'drizzle-orm';
import type {Database} from '../db/database';
import {entries, photos, tags} from '../db/schema/entries';
import {type media, mediaUses} from '../db/schema/media';
import {members} from '../db/schema/members';

/** Whether a reply to another member can name the picture: as a profile photo, or as a public entry's photo or tag in view. */
export async function isShownToOthers(db: Database, {id, ownerId}: typeof media.$inferSelect): Promise<boolean> {
  const url = mediaUrlOf(id);
  if (await db.$count(members, and(eq(members.id, ownerId), eq(members.photoUrl, url)))) return true;
  const uses = await db.select({line: entries.line, photoUrl: photos.url, tag: {lat: tags.lat, lng: tags.lng}})
    .from(mediaUses)
    .innerJoin(entries, and(eq(entries.id, mediaUses.entryId), eq(entries.isPublic, true)))
    .leftJoin(photos, and(eq(photos.entryId, entries.id), eq(photos.url, url)))
    .leftJoin(tags, and(eq(tags.entryId, entries.id), eq(tags.photoUrl, url)))
    .where(eq(mediaUses.mediaId, id));
  return uses.some(({line, photoUrl, tag}) => photoUrl !== null || (tag !== null && isInView(hiddenZonesOf(line!), tag)));
}
