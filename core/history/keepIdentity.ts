export const isSameList = (a: unknown[], b: unknown[]): boolean => a.length === b.length && a.every((item, index) => item === b[index]);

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

/** `after`, made of the objects of `before` wherever they say the same. */
export function keepRecords<Item extends {id: string}>(before: Item[], after: Item[]): Item[] {
  if (before.length === 0 && after.length > 0) return after;
  if (isSameList(before, after)) return before;
  const earlier = new Map(before.map((item) => [item.id, item]));
  return keepList(before, after.map((item) => keepValue(earlier.get(item.id), item)));
}
