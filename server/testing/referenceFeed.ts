type Listed = {id: string; ownerId: string; startedMs: number};

/** The feed rule by brute force, from everything that has not been served. */
export function referencePage<Entry extends Listed>(unserved: Entry[]): Entry[] {
  let left = [...unserved].sort((a, b) => b.startedMs - a.startedMs || b.id.localeCompare(a.id));
  const page: Entry[] = [];
  while (left.length > 0 && page.length < 20) {
    const hasHadThree = (ownerId: string) => [1, 2, 3].every((back) => page[page.length - back]?.ownerId === ownerId);
    const entry = left.find(({ownerId}) => !hasHadThree(ownerId)) ?? left[0]!;
    page.push(entry);
    left = left.filter((each) => each !== entry);
  }
  return page;
}
