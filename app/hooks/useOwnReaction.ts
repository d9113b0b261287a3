import type {ReactionKind, Reactions} from '@journal/core/people/peopleSchemas';
import {type KnownReactions, withOwnReaction} from '@journal/core/people/withOwnReaction';
import {type QueryClient, useMutation, useMutationState} from '@tanstack/react-query';
import {clearReaction, setReaction} from '@/openapi-client/sdk.gen';

const KEY = 'ownReaction';

type OwnReaction = Reactions & {toggle: (kind: ReactionKind) => void; error: Error | null};

/**
 * An entry's reactions as a reply gave them, with the member's latest choice that has not failed laid over them.
 * So a choice shows at once on every screen, a failed one rolls back, and an older reply cannot undo it.
 */
export function useOwnReaction(id: string, known: KnownReactions): OwnReaction {
  const mutationKey = [KEY, id];
  const {mutate, error} = useMutation({
    mutationKey,
    mutationFn: (kind: ReactionKind | null) => kind ? setReaction({path: {id}, body: {kind}}) : clearReaction({path: {id}}),
    // Quick changes reach the server in the order that they were made.
    scope: {id},
    gcTime: Infinity,
  });
  const choices = useMutationState({
    filters: {mutationKey, predicate: ({state}) => state.status === 'pending' || state.status === 'success'},
    select: ({state}) => state.variables as ReactionKind | null,
  });
  const reactions = withOwnReaction(known, choices.at(-1));
  return {...reactions, toggle: (kind) => mutate(kind === reactions.mine ? null : kind), error};
}

/** Once `reload` has replaced all that is shown, the choices saved before it give way to any made on another device. */
export async function reloadReactions(queryClient: QueryClient, reload: () => Promise<boolean>): Promise<void> {
  const cache = queryClient.getMutationCache();
  const saved = cache.findAll({mutationKey: [KEY], status: 'success'});
  if (await reload()) for (const choice of saved) cache.remove(choice);
}
