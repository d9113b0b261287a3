import {createReadStream, createWriteStream} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {createGunzip, createGzip} from 'node:zlib';
import {extract, pack} from 'tar-stream';

export type ArchivedFile = {name: string; content: Buffer};

/** Resolves when there is room for the next, so that only one file is in memory. */
export type AddFile = (name: string, content: Buffer | string) => Promise<void>;

const OWNER_ONLY = 0o600;

/** Writes a .tar.gz of the files that `fill` adds, and syncs it to disk. */
export async function writeArchive(path: string, fill: (add: AddFile) => Promise<void>): Promise<void> {
  const tar = pack();
  const add: AddFile = (name, content) => new Promise((resolve, reject) => {
    tar.entry({name, mode: OWNER_ONLY}, content, (error) => error ? reject(error) : resolve()).on('error', reject);
  });
  // Most of the bytes are photos, which no level shrinks.
  const writing = pipeline(tar, createGzip({level: 1}), createWriteStream(path, {mode: OWNER_ONLY, flush: true}));
  const filling = fill(add).then(() => tar.finalize(), (error: Error) => tar.destroy(error));
  await writing.finally(() => filling);
}

/** The files in order, one in memory at a time. The checksum comes last, so only reaching the end shows that they are whole. */
export async function* readArchive(path: string): AsyncGenerator<ArchivedFile> {
  const tar = extract();
  // A failure anywhere in the pipeline also fails the loop.
  pipeline(createReadStream(path), createGunzip(), tar as unknown as NodeJS.WritableStream).catch(() => undefined);
  for await (const file of tar) yield {name: file.header.name, content: await buffer(file as AsyncIterable<Buffer>)};
}
