// A valid request for every call, and who may make it. The access test fails for a call that is not listed here.
import {createHash, randomUUID} from 'node:crypto';
import {mediaIdOf} from '@journal/core/media/mediaUrl';
import {entryOf, gymOf, type joinAt, pointsOf, pokerOf, routeOf, shaveOf, tagOf, walkOf} from './fixtures';
import {type furnish, HOME} from './furnish';

/** A furnished member, a JPEG, and a way to have an ID token signed. */
export type Scene = Awaited<ReturnType<typeof furnish>> & {
  owner: Awaited<ReturnType<typeof joinAt>>;
  jpeg: Buffer;
  sign: (claims: object) => Promise<string>;
};

export type SampleRequest = {id?: string; query?: Record<string, unknown>; body?: unknown; file?: Buffer};

/** As nobody, a stranger, a follower and the owner, in that order. */
type Statuses = [number, number, number, number];

const ANYONE: Statuses = [200, 200, 200, 200];
const MEMBERS: Statuses = [401, 200, 200, 200];
const OWNER: Statuses = [401, 404, 404, 200];
const OWNER_DELETES: Statuses = [401, 404, 404, 204];
const ID_TAKEN: Statuses = [401, 409, 409, 200];
const ENDS_OWN: Statuses = [401, 204, 204, 204];

async function socialProof({sign}: Scene) {
  const secret = randomUUID();
  const idToken = await sign({aud: 'apple-ios', sub: secret, nonce: createHash('sha256').update(secret).digest('hex')});
  return {body: {provider: 'apple', idToken, secret, name: 'Ann'}};
}

const bare = () => ({});
const ofOwner = ({owner}: Scene) => ({id: owner.id});
const ofPublic = (body?: object) => ({publicWalk}: Scene) => ({id: publicWalk.id, body: body && {...body}});
const ofPrivate = (body?: object) => ({privateWalk}: Scene) => ({id: privateWalk.id, body: body && {...body}});

export const SAMPLE_CALLS: [operationId: string, about: string, Statuses, (scene: Scene) => SampleRequest | Promise<SampleRequest>][] = [
  ['getHealth', '', ANYONE, bare],
  ['getConfig', '', ANYONE, bare],
  ['register', '', ANYONE, () => ({body: {email: `${randomUUID()}@example.com`, password: 'correct horse'}})],
  ['signIn', '', ANYONE, ({owner: {email, password}}) => ({body: {email, password}})],
  ['signInWithProvider', '', ANYONE, socialProof],
  ['signOut', '', ENDS_OWN, bare],
  ['getAccount', '', MEMBERS, bare],
  ['editAccount', '', MEMBERS, () => ({body: {displayName: 'Ann', units: 'km', tourDone: true, home: {...HOME, lat: -32, lng: 116}}})],
  ['editAccount', "with the owner's photo", [401, 422, 422, 200], ({portrait}) => ({body: {photoUrl: portrait.url}})],
  ['deleteAccount', '', ENDS_OWN, bare],
  ['memberExists', '', ANYONE, ofOwner],

  ['createEntry', 'walk', MEMBERS, () => ({body: walkOf({isPublic: true, note: 'Hi', points: pointsOf(2), tags: [tagOf()]})})],
  ['createEntry', 'converted', MEMBERS, () => ({body: walkOf({isPublic: true, source: 'converted', points: pointsOf(2)})})],
  ['createEntry', 'gym', MEMBERS, () => ({body: gymOf({isPublic: true})})],
  ['createEntry', 'shave', MEMBERS, () => ({body: shaveOf({isPublic: true})})],
  ['createEntry', 'poker', MEMBERS, () => ({body: {...pokerOf(), isPublic: true}})],
  ['createEntry', "with the owner's photo", [401, 422, 422, 200], ({privatePhoto}) => ({body: entryOf('photo', {photos: [{...privatePhoto}]})})],
  ['createEntry', "with the owner's id", ID_TAKEN, ({privateWalk}) => ({body: shaveOf({id: privateWalk.id})})],
  ['getEntry', 'public', MEMBERS, ofPublic()],
  ['getEntry', 'private', OWNER, ofPrivate()],
  ['editEntry', 'public', OWNER, ofPublic({note: 'Edited'})],
  ['editEntry', 'private', OWNER, ofPrivate({isPublic: true})],
  ['deleteEntry', 'public', OWNER_DELETES, ofPublic()],
  ['deleteEntry', 'private', OWNER_DELETES, ofPrivate()],
  ['getHistoryPage', '', MEMBERS, () => ({query: {page: 1}})],
  ['getHistoryChanges', "since the owner's start", MEMBERS, ({owner}) => ({query: {since: `${owner.id}.0`}})],
  ['getAchievements', '', MEMBERS, bare],

  ['createSavedRoute', '', MEMBERS, () => ({body: routeOf(2)})],
  ['createSavedRoute', "with the owner's id", ID_TAKEN, ({route}) => ({body: {...routeOf(2), id: route.id}})],
  ['renameSavedRoute', '', OWNER, ({route}) => ({id: route.id, body: {name: 'Renamed'}})],
  ['deleteSavedRoute', '', OWNER_DELETES, ({route}) => ({id: route.id})],

  ['uploadMedia', '', MEMBERS, ({jpeg}) => ({file: jpeg})],
  ['uploadMedia', "with the owner's id", ID_TAKEN, ({jpeg, portrait}) => ({file: jpeg, query: {id: mediaIdOf(portrait.url)}})],
  ['getMedia', 'profile photo', MEMBERS, ({portrait}) => ({id: mediaIdOf(portrait.url)})],
  ['getMedia', 'route image, tag at the door and private photo', OWNER, ({privatePhoto}) => ({id: mediaIdOf(privatePhoto.url)})],

  ['searchPlaces', '', MEMBERS, () => ({query: {q: 'secret', lat: -32, lng: 116}})],
  ['suggestCity', '', MEMBERS, () => ({query: {lat: -32, lng: 116}})],
  ['getRank', '', MEMBERS, () => ({query: {cityId: HOME.cityId}})],
  ['listFavourites', '', MEMBERS, bare],
  ['createFavourite', '', MEMBERS, () => ({body: {id: randomUUID(), name: 'Lake', lat: -32, lng: 116}})],
  ['createFavourite', "with the owner's id", ID_TAKEN, ({favourite}) => ({body: {id: favourite.id, name: 'Lake', ...HOME}})],
  ['renameFavourite', '', OWNER, ({favourite}) => ({id: favourite.id, body: {name: 'Renamed'}})],
  ['deleteFavourite', '', OWNER_DELETES, ({favourite}) => ({id: favourite.id})],

  ['findPeople', 'search', MEMBERS, () => ({query: {name: 'owner'}})],
  ['findPeople', 'suggestions', MEMBERS, bare],
  ['getProfile', '', MEMBERS, ofOwner],
  ['follow', '', [401, 200, 200, 422], ofOwner],
  ['unfollow', '', MEMBERS, ofOwner],
  ['getFeed', '', MEMBERS, () => ({query: {cursor: ''}})],
  ['getPublicEntries', '', MEMBERS, ({owner}) => ({id: owner.id, query: {cursor: ''}})],
  ['getReactions', 'public', MEMBERS, ofPublic()],
  ['getReactions', 'private', OWNER, ofPrivate()],
  ['setReaction', 'public', MEMBERS, ofPublic({kind: 'bone'})],
  ['setReaction', 'private', [401, 404, 404, 422], ofPrivate({kind: 'bone'})],
  ['clearReaction', 'public', MEMBERS, ofPublic()],
  ['clearReaction', 'private', OWNER, ofPrivate()],
];
