import {z} from 'zod';
import {entrySummarySchema, fullEntrySchema} from '../entries/entrySchemas';

/** All of an account that other members may see. */
const authorSchema = z.object({id: z.string(), displayName: z.string(), photoUrl: z.string().nullable()});

export const personSchema = authorSchema.extend({isFollowed: z.boolean()});

export const profileSchema = personSchema.extend({followerCount: z.int(), followingCount: z.int()});

export const REACTION_KINDS = ['bone', 'heart', 'fire', 'laugh', 'wow'] as const;

export const reactionKindSchema = z.enum(REACTION_KINDS, `A reaction is one of: ${REACTION_KINDS.join(', ')}`);

/** An entry's reactions: how many of each kind, the reader's own included, and which is the reader's. */
export const reactionsSchema = z.object({counts: z.record(reactionKindSchema, z.int()), mine: reactionKindSchema.nullable()});

const bylineSchema = z.object({ownerId: z.string(), author: authorSchema, reactions: reactionsSchema});

/** A public entry as others get it, with its route trimmed. */
export const sharedSummarySchema = z.intersection(entrySummarySchema, bylineSchema);

export const sharedEntrySchema = z.intersection(fullEntrySchema, bylineSchema);

export const feedPageSchema = z.object({items: z.array(sharedSummarySchema), nextCursor: z.string().nullable()});

export type Person = z.infer<typeof personSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type ReactionKind = z.infer<typeof reactionKindSchema>;
export type Reactions = z.infer<typeof reactionsSchema>;
export type Byline = z.infer<typeof bylineSchema>;
export type SharedEntry = z.infer<typeof sharedEntrySchema>;
export type FeedPage = z.infer<typeof feedPageSchema>;
