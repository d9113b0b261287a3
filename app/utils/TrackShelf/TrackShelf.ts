import {and, eq} from 'drizzle-orm';
import type {LocalDatabase, LocalTransaction} from '@/db/createLocalDatabase';
import {isAmong} from '@/db/isAmong';
import {entryTracks} from '@/db/schema/history';

export type Track = typeof entryTracks.$inferSelect['track'];

/** The points and tags of the entries that were saved or opened on this device. */
export class TrackShelf {
  constructor(private readonly db: LocalDatabase) {}

  async read(memberId: string, entryId: string): Promise<Track | undefined> {
    const row = await this.db.select().from(entryTracks).where(and(eq(entryTracks.memberId, memberId), eq(entryTracks.entryId, entryId))).get();
    return row?.track;
  }

  async put(memberId: string, entryId: string, {points, tags}: Track, writer: LocalDatabase | LocalTransaction = this.db): Promise<void> {
    await writer.insert(entryTracks).values({memberId, entryId, track: {points, tags}}).onConflictDoNothing();
  }

  async drop(memberId: string, entryIds: string[]): Promise<void> {
    if (entryIds.length > 0) await this.db.delete(entryTracks).where(and(eq(entryTracks.memberId, memberId), isAmong(entryTracks.entryId, entryIds)));
  }
}
