import {withThousands} from '@journal/core/format/formatDistance';
import {REACTION_KINDS, type Reactions} from '@journal/core/people/peopleSchemas';
import type {FC} from 'react';
import {View} from 'react-native';
import {Typography} from '@/components/blocks/Typography/Typography';
import {classNames} from '@/utils/classNames';
import {REACTION_LABELS} from '../utils/reactionLabels';
import {ReactionIcon} from './ReactionIcon';

/** The kinds that anyone has chosen. The member's own is red and ringed. */
export const ReactionCounts: FC<Reactions> = ({counts, mine}) => (
  <View className="flex-1 flex-row flex-wrap justify-end gap-xs">
    {REACTION_KINDS.filter((kind) => counts[kind] > 0).map((kind) => (
      <View
        key={kind}
        accessible
        role="img"
        aria-label={`${REACTION_LABELS[kind]}: ${counts[kind]}${kind === mine ? ', with yours' : ''}`}
        className={classNames('flex-row items-center gap-3 py-3', kind === mine ? 'rounded-full border border-link px-8' : 'px-3')}
      >
        <ReactionIcon kind={kind} size={18} tone={kind === mine ? 'link' : 'muted'} />
        <Typography variant="caption" className={classNames('font-semibold', kind === mine && 'text-link')}>{withThousands(counts[kind])}</Typography>
      </View>
    ))}
  </View>
);
