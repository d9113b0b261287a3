import {REACTION_KINDS, type ReactionKind, type Reactions} from './peopleSchemas';

export type KnownReactions = {counts: Partial<Reactions['counts']>; mine: Reactions['mine']};

/** The reactions once the reader's own is `mine`. It changes nothing that already counts it, so it can be laid over any reply. */
export function withOwnReaction(known: KnownReactions, mine: ReactionKind | null = known.mine): Reactions {
  const countOf = (kind: ReactionKind): number => (known.counts[kind] ?? 0) - Number(kind === known.mine) + Number(kind === mine);
  return {counts: Object.fromEntries(REACTION_KINDS.map((kind) => [kind, countOf(kind)])) as Reactions['counts'], mine};
}
