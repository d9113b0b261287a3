import {statSync} from 'node:fs';
import {schemaVersions} from '../db/schemaVersions';
import {StartupError} from '../StartupError';
import {type ArchivedFile, readArchive} from './archive';
import {FORMAT_VERSION, type Manifest, MANIFEST_NAME, manifestSchema, photoOfName, tableOfName} from './backupFormat';

export type CheckedBackup = Manifest & {path: string};

function checkManifest(path: string, {name, content}: ArchivedFile): Manifest & {tables: string[]} {
  const {data: manifest} = manifestSchema.safeParse(name === MANIFEST_NAME && JSON.parse(content.toString()));
  if (!manifest) throw new Error("it does not begin with a backup's manifest");
  const schema = schemaVersions().find((known) => known.name === manifest.schema);
  if (manifest.version > FORMAT_VERSION || !schema) {
    throw new StartupError(`${path} was made by a newer release (format ${manifest.version}, schema ${manifest.schema}). Update, then restore it.`);
  }
  return {...manifest, tables: schema.tables};
}

/** Reads a backup to its end, so that a damaged one is refused before anything is touched. */
export async function checkBackup(path: string): Promise<CheckedBackup> {
  if (!statSync(path, {throwIfNoEntry: false})?.isFile()) throw new StartupError(`There is no file ${path}.`);
  try {
    let manifest: ReturnType<typeof checkManifest> | undefined;
    for await (const file of readArchive(path)) {
      if (!manifest) manifest = checkManifest(path, file);
      else if (!photoOfName(file.name) && !manifest.tables.includes(tableOfName(file.name) ?? '')) throw new Error('it holds an unknown file');
    }
    if (!manifest) throw new Error('it is empty');
    return {...manifest, path};
  } catch (error) {
    if (error instanceof StartupError || 'syscall' in (error as Error)) throw error;
    throw new StartupError(`${path} is damaged or is not a backup: ${(error as Error).message}. Nothing was restored.`);
  }
}
