import type {NewEntry} from '@journal/core/entries/entrySchemas';
import type {Change} from '@journal/core/history/pendingChange';
import {photoUrlsOf} from '@journal/core/media/photoUrlsOf';

export function mediaUrlsOf(change: Change, entry: NewEntry | null): string[] {
  if (change.kind === 'editAccount') return change.edit.photoUrl ? [change.edit.photoUrl] : [];
  return entry ? photoUrlsOf(entry) : [];
}
