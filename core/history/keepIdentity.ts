export const isSameList = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** The earlier list if it holds the very same items, so that nothing derived from it is rebuilt. */
export const keepList = <Item>(before: Item[], after: Item[]): Item[] => isSameList(before, after) ? before : after;

/** Deep equality of JSON values, in which a missing field equals an undefined one. */
export function isSameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  const [left, right] = [a as Record<string, unknown>, b as Record<string, unknown>];
  return Object.keys(left).every((key) => isSameValue(left[key], right[key]))
    && Object.keys(right).every((key) => key in left || right[key] === undefined);
}

export const keepValue = <Value>(before: Value | undefined, after: Value): Value => isSameValue(before, after) ? before as Value : after;

type Difference<Item> = {at: number; removed: Item[]; added: Item[]};

/** The one splice that makes `after` of `before`: all that lies between their shared start and their shared end. */
export function differenceOf<Item>(before: readonly Item[], after: readonly Item[], isSame: (a: Item, b: Item) => boolean): Difference<Item> {
  const most = Math.min(before.length, after.length);
  let [at, tail] = [0, 0];
  while (at < most && isSame(before[at]!, after[at]!)) at++;
  while (at + tail < most && isSame(before[before.length - 1 - tail]!, after[after.length - 1 - tail]!)) tail++;
  return {at, removed: before.slice(at, before.length - tail), added: after.slice(at, after.length - tail)};
}

export const spliced = <Item>(items: readonly Item[], at: number, removedCount: number, added: Item[]): Item[] =>
  items.slice(0, at).concat(added, items.slice(at + removedCount));

/** `after`, made of the objects of `before` wherever they say the same. */
export function keepRecords<Item extends {id: string}>(before: Item[], after: Item[]): Item[] {
  if (before === after || (before.length === 0 && after.length > 0)) return after;
  const {at, removed, added} = differenceOf(before, after, (a, b) => a === b);
  const earlier = new Map(removed.map((item) => [item.id, item]));
  const kept = added.map((item) => keepValue(earlier.get(item.id), item));
  return isSameList(removed, kept) ? before : spliced(before, at, removed.length, kept);
}
