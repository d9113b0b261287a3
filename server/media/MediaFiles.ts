import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readdir, readFile, rm, stat, writeFile} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {syncToDisk} from '../syncToDisk';

/** Pictures on disk, a folder for each member. A file is written before its row and removed after it. */
export class MediaFiles {
  constructor(private readonly root: string) {}

  /** Resolves with the new file's id once it would survive a power cut. */
  async write(ownerId: string, jpeg: Buffer, fileId: string = randomUUID()): Promise<string> {
    const folder = join(this.root, ownerId);
    if (await mkdir(folder, {recursive: true})) await syncToDisk(this.root);
    await writeFile(this.pathOf(ownerId, fileId), jpeg, {flush: true});
    await syncToDisk(folder);
    return fileId;
  }

  read(ownerId: string, fileId: string): Promise<Buffer> {
    return readFile(this.pathOf(ownerId, fileId));
  }

  readIfPresent(ownerId: string, fileId: string): Promise<Buffer | undefined> {
    return this.read(ownerId, fileId).catch((error: NodeJS.ErrnoException) => error.code === 'ENOENT' ? undefined : Promise.reject(error));
  }

  async list(ownerId: string): Promise<string[]> {
    const folder = join(this.root, ownerId);
    const names = existsSync(folder) ? await readdir(folder) : [];
    return names.filter((name) => name.endsWith('.jpg')).map((name) => basename(name, '.jpg'));
  }

  async remove(ownerId: string, fileIds: string[]): Promise<void> {
    await Promise.all(fileIds.map((fileId) => rm(this.pathOf(ownerId, fileId), {force: true})));
  }

  async removeIfOlder(ownerId: string, fileIds: string[], cutoff: Date): Promise<void> {
    for (const fileId of fileIds) {
      const isOlder = await stat(this.pathOf(ownerId, fileId)).then(({mtime}) => mtime < cutoff, () => false);
      if (isOlder) await this.remove(ownerId, [fileId]);
    }
  }

  removeOwner(ownerId: string): Promise<void> {
    return rm(join(this.root, ownerId), {recursive: true, force: true});
  }

  private pathOf(ownerId: string, fileId: string): string {
    return join(this.root, ownerId, `${fileId}.jpg`);
  }
}
