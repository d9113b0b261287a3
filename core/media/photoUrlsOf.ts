import type {EntrySummary, NewEntry, Tag} from '../entries/entrySchemas';

/** The media URLs that an entry names. A summary has no tags, so they are given beside it. */
export function photoUrlsOf(entry: EntrySummary | NewEntry, tags: Tag[] = 'tags' in entry ? entry.tags : []): string[] {
  if (entry.type === 'photo') return entry.photos.map(({url}) => url);
  return ['routeImageUrl' in entry ? entry.routeImageUrl : undefined, ...tags.map(({photoUrl}) => photoUrl)].filter((url) => url !== undefined);
}
