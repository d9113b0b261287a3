import type {ReactionKind} from '@journal/core/people/peopleSchemas';
import {type FC, useEffect} from 'react';
import Animated, {useAnimatedStyle, useReducedMotion, useSharedValue, withDelay, withSpring} from 'react-native-reanimated';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {classNames} from '@/utils/classNames';
import {REACTION_LABELS} from '../utils/reactionLabels';
import {ReactionIcon} from './ReactionIcon';

const STAGGER_MS = 30;
const SPRING = {duration: 250, dampingRatio: 0.6};

type ReactionChoiceProps = {kind: ReactionKind; place: number; isChosen: boolean; onPress: () => void};

/** Springs up a moment after the choice before it. */
export const ReactionChoice: FC<ReactionChoiceProps> = ({kind, place, isChosen, onPress}) => {
  const scale = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => scale.set(withDelay(place * STAGGER_MS, withSpring(1, SPRING))), [place, scale]);
  const springing = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  return (
    <Tappable
      aria-label={isChosen ? `Remove ${REACTION_LABELS[kind]}` : REACTION_LABELS[kind]}
      onPress={onPress}
      className={classNames('items-center rounded-full', isChosen && 'bg-accent')}
    >
      <Animated.View style={springing}><ReactionIcon kind={kind} size={28} tone={isChosen ? 'white' : 'ink'} /></Animated.View>
    </Tappable>
  );
};
