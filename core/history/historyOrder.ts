import type {Exercise} from '../gym/gymSchemas';

const compareText = (a: string, b: string): number => a < b ? -1 : Number(a > b);

/** Start times can carry different offsets, so they are compared as instants, each parsed once. */
export const newestFirst = <Entry extends {id: string; startedAt: string}>(entries: Entry[]): Entry[] => entries
  .map((entry) => ({entry, time: Date.parse(entry.startedAt)}))
  .sort((a, b) => b.time - a.time || compareText(a.entry.id, b.entry.id))
  .map(({entry}) => entry);

export const byName = <Route extends {id: string; name: string}>(routes: Route[]): Route[] =>
  [...routes].sort((a, b) => a.name.localeCompare(b.name) || compareText(a.id, b.id));

export const lastUsedFirst = (exercises: Exercise[]): Exercise[] =>
  [...exercises].sort((a, b) => Date.parse(b.lastUsedAt) - Date.parse(a.lastUsedAt) || compareText(a.name, b.name));
