import type {Database} from '../db/database';
import {media} from '../db/schema/media';
import type {PhotoFile} from './backupFormat';

export const photosInUse = (db: Database): Promise<PhotoFile[]> => db.select({ownerId: media.ownerId, fileId: media.fileId}).from(media);
