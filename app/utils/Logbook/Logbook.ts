import {completeEntry} from '@journal/core/entries/completeEntry';
import {entryEditSchema, newEntrySchema, type EntryEdit} from '@journal/core/entries/entrySchemas';
import {completeSavedRoute} from '@journal/core/savedRoutes/completeSavedRoute';
import {newSavedRouteSchema} from '@journal/core/savedRoutes/savedRouteSchemas';
import type {z} from 'zod';
import {parseEdit, parseInput} from '@/utils/ApiGateway/parseInput';
import type {Alongside} from '@/utils/ChangeQueue/ChangeQueue';
import type {Gatekeeper} from '@/utils/Gatekeeper/Gatekeeper';
import type {Outbox} from '@/utils/Outbox/Outbox';
import type {TrackShelf} from '@/utils/TrackShelf/TrackShelf';

const renameSchema = newSavedRouteSchema.pick({name: true});

/** Every write to the member's journal. Each resolves once it is in SQLite, and needs no network. */
export class Logbook {
  constructor(private readonly outbox: Outbox, private readonly tracks: TrackShelf, private readonly gatekeeper: Gatekeeper) {}

  /** Saving an id again changes nothing. */
  async saveEntry(input: z.input<typeof newEntrySchema>, alongside?: Alongside): Promise<void> {
    const memberId = this.gatekeeper.requireMemberId();
    const entry = parseInput(newEntrySchema, input);
    const {full, summary} = completeEntry(entry);
    await this.outbox.add(entry.id, {kind: 'saveEntry', entry: summary}, async (tx) => {
      if ('points' in full) await this.tracks.put(memberId, entry.id, full, tx);
      await alongside?.(tx);
    });
  }

  async editEntry(id: string, edit: EntryEdit): Promise<void> {
    await this.outbox.add(id, {kind: 'editEntry', edit: parseEdit(entryEditSchema, edit)});
  }

  deleteEntry(id: string): Promise<void> {
    return this.outbox.add(id, {kind: 'deleteEntry'});
  }

  async saveRoute(input: z.input<typeof newSavedRouteSchema>): Promise<void> {
    const route = completeSavedRoute(parseInput(newSavedRouteSchema, input));
    await this.outbox.add(route.id, {kind: 'saveRoute', route});
  }

  async renameRoute(id: string, name: string): Promise<void> {
    await this.outbox.add(id, {kind: 'renameRoute', ...parseInput(renameSchema, {name})});
  }

  deleteRoute(id: string): Promise<void> {
    return this.outbox.add(id, {kind: 'deleteRoute'});
  }
}
