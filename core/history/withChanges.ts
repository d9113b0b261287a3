import {firstIndexWhere} from './firstIndexWhere';

export type Order<Item> = (items: Item[]) => Item[];

/** A sorted list with these records added or replaced, and those that map to undefined removed. Only they are sorted. */
export function withChanges<Item extends {id: string}>(sorted: Item[], changes: ReadonlyMap<string, Item | undefined>, order: Order<Item>): Item[] {
  const kept = sorted.filter(({id}) => !changes.has(id));
  const merged: Item[] = [];
  let next = 0;
  for (const item of order([...changes.values()].filter((changed) => changed !== undefined))) {
    const place = firstIndexWhere(kept, (other) => order([item, other])[0] === item);
    while (next < place) merged.push(kept[next++]!);
    merged.push(item);
  }
  return merged.concat(kept.slice(next));
}
