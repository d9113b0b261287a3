import {randomUUID} from 'node:crypto';
import {mkdir, open, readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and journals its entries by itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Pictures on disk, a folder for each member. A file is written before its row and removed after it. */
export class MediaFiles {
  constructor(private readonly root: string) {}

  /** Resolves with the new file's id once it would survive a power cut. */
  async write(ownerId: string, jpeg: Buffer): Promise<string> {
    const fileId = randomUUID();
    const folder = join(this.root, ownerId);
    if (await mkdir(folder, {recursive: true})) await syncFolder(this.root);
    await writeFile(this.pathOf(ownerId, fileId), jpeg, {flush: true});
    await syncFolder(folder);
    return fileId;
  }

  read(ownerId: string, fileId: string): Promise<Buffer> {
    return readFile(this.pathOf(ownerId, fileId));
  }

  async remove(ownerId: string, fileIds: string[]): Promise<void> {
    await Promise.all(fileIds.map((fileId) => rm(this.pathOf(ownerId, fileId), {force: true})));
  }

  removeOwner(ownerId: string): Promise<void> {
    return rm(join(this.root, ownerId), {recursive: true, force: true});
  }

  private pathOf(ownerId: string, fileId: string): string {
    return join(this.root, ownerId, `${fileId}.jpg`);
  }
}
