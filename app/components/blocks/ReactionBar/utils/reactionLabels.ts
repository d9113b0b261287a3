import type {ReactionKind} from '@journal/core/people/peopleSchemas';

export const REACTION_LABELS: Record<ReactionKind, string> = {bone: 'Bone', heart: 'Heart', fire: 'Fire', laugh: 'Laugh', wow: 'Wow'};
