import type {NewEntry} from '@journal/core/entries/entrySchemas';
import type {Change} from '@journal/core/history/pendingChange';
import {deletionInPlaceOf} from '@journal/core/history/queueRules';
import {mediaIdOf} from '@journal/core/media/mediaUrl';
import {createEntry, createSavedRoute, deleteEntry, deleteSavedRoute, editAccount, editEntry, renameSavedRoute} from '@/openapi-client/sdk.gen';
import type {CreateEntryData} from '@/openapi-client/types.gen';
import type {PhotoFiles} from '@/types/Device';
import type {ApiGateway} from '@/utils/ApiGateway/ApiGateway';
import {RequestFailure} from '@/utils/ApiGateway/RequestFailure';
import type {QueuedChange} from '@/utils/ChangeQueue/ChangeQueue';
import type {TrackShelf} from '@/utils/TrackShelf/TrackShelf';
import {mediaUrlsOf} from './utils/mediaUrlsOf';

/** Turns one queued change into calls. Every call is safe to repeat. */
export class Courier {
  /** Photos that have arrived ahead of their change, so that a retry goes on from where it stopped. */
  private readonly uploaded = new Set<string>();

  constructor(private readonly api: ApiGateway, private readonly tracks: TrackShelf, private readonly files: PhotoFiles) {}

  /** Resolves with what is now true on the server: the change itself, or the deletion that it came too late for. */
  async deliver(queued: QueuedChange, token: string): Promise<Change> {
    const entry = await this.entryIn(queued);
    await this.uploadPhotos(mediaUrlsOf(queued.change, entry), token);
    try {
      await this.call(queued, entry, token);
      return queued.change;
    } catch (error) {
      const deletion = error instanceof RequestFailure && deletionInPlaceOf(queued.change, error.status);
      if (!deletion) throw error;
      return deletion;
    }
  }

  async photosOf(queued: QueuedChange): Promise<string[]> {
    return mediaUrlsOf(queued.change, await this.entryIn(queued));
  }

  /** Called when a change is done with. A refused one then sends all its photos again, in case the server has dropped them. */
  forgetUploads(): void {
    this.uploaded.clear();
  }

  private call({change, targetId}: QueuedChange, entry: NewEntry | null, token: string): Promise<unknown> {
    const options = this.api.using(token);
    const path = {id: targetId};
    switch (change.kind) {
      case 'saveEntry': return createEntry({...options, body: entry as CreateEntryData['body']});
      case 'editEntry': return editEntry({...options, path, body: change.edit});
      case 'deleteEntry': return deleteEntry({...options, path});
      case 'saveRoute': return createSavedRoute({...options, body: {id: targetId, name: change.route.name, points: change.route.points}});
      case 'renameRoute': return renameSavedRoute({...options, path, body: {name: change.name}});
      case 'deleteRoute': return deleteSavedRoute({...options, path});
      case 'editAccount': return editAccount({...options, body: change.edit});
    }
  }

  private async entryIn({change, memberId, targetId}: QueuedChange): Promise<NewEntry | null> {
    if (change.kind !== 'saveEntry') return null;
    if (!('line' in change.entry)) return change.entry;
    const {distanceM, start, line, ...fields} = change.entry;
    const track = await this.tracks.read(memberId, targetId);
    if (!track) throw new Error(`The points of entry ${targetId} are missing.`);
    return {...fields, ...track};
  }

  private async uploadPhotos(urls: string[], token: string): Promise<void> {
    for (const url of urls.filter((each) => !this.uploaded.has(each))) {
      const id = mediaIdOf(url);
      const file = await this.files.uploadOf(id);
      if (!file) continue;
      const {client, ...options} = this.api.using(token, file);
      // Not the generated call: it would turn a phone's file reference into JSON.
      await client.post({...options, url: '/api/media', query: {id}});
      this.uploaded.add(url);
    }
  }
}
