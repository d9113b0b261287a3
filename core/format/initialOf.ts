/** A name's first letter or digit, with its accents. A name of emoji alone has none. */
export function initialOf(name: string): string | undefined {
  const initial = /[\p{L}\p{N}]\p{M}{0,2}/u.exec(name)?.[0];
  const capital = initial?.toUpperCase();
  // The capital of ß is two letters.
  return capital?.length === initial?.length ? capital : initial;
}
