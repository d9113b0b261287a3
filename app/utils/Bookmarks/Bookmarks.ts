import {and, eq, sql} from 'drizzle-orm';
import type {LocalDatabase} from '@/db/createLocalDatabase';
import {bookmarks} from '@/db/schema/bookmarks';
import type {Gatekeeper} from '@/utils/Gatekeeper/Gatekeeper';

/** Where the member left off on this device, such as the map's camera. Never uploaded. */
export class Bookmarks {
  private readonly upsert;

  constructor(private readonly db: LocalDatabase, private readonly gatekeeper: Gatekeeper) {
    // Built once, as every rest of the map's camera runs it.
    this.upsert = db.insert(bookmarks).values({memberId: sql.placeholder('memberId'), key: sql.placeholder('key'), value: sql.placeholder('value')})
      .onConflictDoUpdate({target: [bookmarks.memberId, bookmarks.key], set: {value: sql`excluded.value`}}).prepare();
  }

  async read<Value>(key: string): Promise<Value | undefined> {
    const {memberId} = this.gatekeeper;
    if (!memberId) return undefined;
    const row = await this.db.select().from(bookmarks).where(and(eq(bookmarks.memberId, memberId), eq(bookmarks.key, key))).get();
    return row?.value as Value | undefined;
  }

  async write(key: string, value: unknown): Promise<void> {
    const {memberId} = this.gatekeeper;
    if (!memberId) return;
    await this.upsert.run({memberId, key, value});
  }
}
