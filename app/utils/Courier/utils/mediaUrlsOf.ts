import type {NewEntry} from '@journal/core/entries/entrySchemas';
import type {Change} from '@journal/core/history/pendingChange';

function candidatesOf(change: Change, entry: NewEntry | null): (string | null | undefined)[] {
  if (change.kind === 'editAccount') return [change.edit.photoUrl];
  if (entry?.type === 'photo') return entry.photos.map(({url}) => url);
  return entry && 'tags' in entry ? [entry.routeImageUrl, ...entry.tags.map(({photoUrl}) => photoUrl)] : [];
}

export const mediaUrlsOf = (change: Change, entry: NewEntry | null): string[] =>
  candidatesOf(change, entry).filter((url) => typeof url === 'string');
