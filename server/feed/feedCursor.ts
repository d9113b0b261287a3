import {createHash} from 'node:crypto';
import type {FeedProgress} from '@journal/core/people/takeFeedPage';
import {z} from 'zod';
import {InvalidFields} from '../http/refusals';

const placeSchema = z.object({startedMs: z.int(), id: z.uuid()});
const progressSchema = z.object({reached: placeSchema, heldBack: placeSchema.extend({ownerId: z.uuid()}).optional()});

// A cursor only says where to go on, and grants nothing. So its seal needs no secret, and every server process can check it.
const seal = (listId: string, payload: string): string =>
  `${payload}.${createHash('sha256').update(`${listId} ${payload}`).digest('base64url').slice(0, 16)}`;

/** `listId` ties the cursor to one member's feed or to one profile. */
export const encodeCursor = (listId: string, progress: FeedProgress): string =>
  seal(listId, Buffer.from(JSON.stringify(progressSchema.parse(progress))).toString('base64url'));

export function decodeCursor(listId: string, cursor: string): FeedProgress {
  const [payload = ''] = cursor.split('.');
  try {
    if (cursor === seal(listId, payload)) return progressSchema.parse(JSON.parse(Buffer.from(payload, 'base64url').toString()));
  } catch {
    // Sealed by someone else, and refused like any other.
  }
  throw new InvalidFields({cursor: 'This cursor was changed or belongs to another list. Start again from the first page.'});
}
