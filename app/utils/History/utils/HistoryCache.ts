import {newestFirst} from '@journal/core/history/historyOrder';
import type {HistoryEntry, HistorySnapshot} from '@journal/core/history/historyView';
import {isSameList} from '@journal/core/history/keepIdentity';
import {eq, sql} from 'drizzle-orm';
import type {LocalDatabase} from '@/db/createLocalDatabase';
import {historyChunks} from '@/db/schema/history';

const ENTRY_CHUNKS = 32;
const PARTS = ['entries', 'savedRoutes', 'exercises', 'version'] as const;

type Chunks = Map<string, unknown[]>;

function chunksOf({entries, savedRoutes, exercises, version}: HistorySnapshot): Chunks {
  const chunks: Chunks = new Map<string, unknown[]>([['savedRoutes', savedRoutes], ['exercises', exercises], ['version', [version]]]);
  const lists = Array.from({length: ENTRY_CHUNKS}, (): HistoryEntry[] => []);
  for (const entry of entries) lists[parseInt(entry.id.slice(-2), 16) % ENTRY_CHUNKS]?.push(entry);
  lists.forEach((list, index) => chunks.set(`entries/${index}`, list));
  return chunks;
}

/** One member's last complete history in SQLite. An entry stays in one chunk, and only changed chunks are written. */
export class HistoryCache {
  private stored: Chunks = new Map();
  private snapshot?: HistorySnapshot;

  constructor(private readonly db: LocalDatabase, readonly memberId: string) {}

  async read(): Promise<HistorySnapshot | null> {
    const rows = await this.db.select().from(historyChunks).where(eq(historyChunks.memberId, this.memberId)).all();
    this.stored = new Map(rows.map(({name, content}) => [name, content as unknown[]]));
    const chunk = <Item>(name: string): Item[] => (this.stored.get(name) ?? []) as Item[];
    const [version] = chunk<string>('version');
    if (version === undefined) return null;
    const entries = rows.flatMap(({name}) => name.startsWith('entries/') ? chunk<HistoryEntry>(name) : []);
    return this.snapshot = {entries: newestFirst(entries), savedRoutes: chunk('savedRoutes'), exercises: chunk('exercises'), version};
  }

  async write(snapshot: HistorySnapshot): Promise<void> {
    if (PARTS.every((part) => snapshot[part] === this.snapshot?.[part])) return;
    const chunks = chunksOf(snapshot);
    const changed = [...chunks].filter(([name, content]) => !this.stored.has(name) || !isSameList(this.stored.get(name) ?? [], content));
    if (changed.length === 0) return;
    // A statement for each chunk lets the screen draw in between.
    await this.db.transaction(async (tx) => {
      for (const [name, content] of changed) {
        await tx.insert(historyChunks).values({memberId: this.memberId, name, content})
          .onConflictDoUpdate({target: [historyChunks.memberId, historyChunks.name], set: {content: sql`excluded.content`}});
      }
    });
    this.stored = chunks;
    this.snapshot = snapshot;
  }
}
