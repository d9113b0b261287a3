import {createHash} from 'node:crypto';
import type {FeedProgress} from '@journal/core/people/takeFeedPage';
import {InvalidFields} from '../http/refusals';

const UUID = '([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})';
const PLACE = `(-?\\d{1,15})_${UUID}`;
const CURSOR = new RegExp(`^${PLACE}(?:_${PLACE}_${UUID})?\\.`);

/**
 * `listId` ties the cursor to one member's feed or to one profile. A cursor only says where to go on, and grants
 * nothing. So its checksum needs no secret, and every server process can check it.
 */
export function encodeCursor(listId: string, {reached, heldBack}: FeedProgress): string {
  const places = [reached.startedMs, reached.id, ...heldBack ? [heldBack.startedMs, heldBack.id, heldBack.ownerId] : []].join('_');
  return `${places}.${createHash('sha256').update(`${listId} ${places}`).digest('base64url').slice(0, 16)}`;
}

export function decodeCursor(listId: string, cursor: string): FeedProgress {
  const [, reachedMs, reachedId, heldMs, heldId, ownerId] = CURSOR.exec(cursor) ?? [];
  const heldBack = ownerId ? {startedMs: Number(heldMs), id: heldId!, ownerId} : undefined;
  const progress = {reached: {startedMs: Number(reachedMs), id: reachedId!}, heldBack};
  if (reachedId && cursor === encodeCursor(listId, progress)) return progress;
  throw new InvalidFields({cursor: 'This cursor was changed or belongs to another list. Start again from the first page.'});
}
