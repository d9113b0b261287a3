import {File, Paths} from 'expo-file-system';
import type {PhotoFiles} from '@/types/Device';

// Worked out each time: iOS moves the documents folder when the app is updated.
const fileOf = (id: string): File => new File(Paths.document, 'photos', `${id}.jpg`);

export const photoFiles: PhotoFiles = {
  async store(id, temporaryUri) {
    const file = fileOf(id);
    file.parentDirectory.create({idempotent: true});
    await new File(temporaryUri).move(file);
  },
  async uriOf(id) {
    const file = fileOf(id);
    return file.exists ? file.uri : null;
  },
  async uploadOf(id) {
    const uri = await photoFiles.uriOf(id);
    // React Native's FormData takes a reference in place of a Blob, and streams the file itself.
    return uri ? {uri, name: 'photo.jpg', type: 'image/jpeg'} as unknown as Blob : null;
  },
  async remove(id) {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },
};
