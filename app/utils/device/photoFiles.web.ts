import type {PhotoFiles} from '@/types/Device';

const objectUrls = new Map<string, string>();

const openShelf = (): Promise<Cache> => caches.open('photos');
const keyOf = (id: string): string => `/photos/${id}`;

export const photoFiles: PhotoFiles = {
  async store(id, temporaryUri) {
    const image = await (await fetch(temporaryUri)).blob();
    await (await openShelf()).put(keyOf(id), new Response(image));
    URL.revokeObjectURL(temporaryUri);
  },
  async uriOf(id) {
    const image = objectUrls.has(id) ? null : await photoFiles.uploadOf(id);
    if (image) objectUrls.set(id, URL.createObjectURL(image));
    return objectUrls.get(id) ?? null;
  },
  async uploadOf(id) {
    return (await (await openShelf()).match(keyOf(id)))?.blob() ?? null;
  },
  async remove(id) {
    objectUrls.delete(id);
    await (await openShelf()).delete(keyOf(id));
  },
};
