import {REACTION_KINDS, type ReactionKind} from '@journal/core/people/peopleSchemas';
import {useIsFocused} from '@react-navigation/native';
import type {FC} from 'react';
import {View} from 'react-native';
import {useDismissKey} from '@/hooks/useDismissKey';
import {ReactionChoice} from './ReactionChoice';

type ReactionPickerProps = {chosen: ReactionKind | null; onChoose: (kind: ReactionKind) => void; onDismiss: () => void};

export const ReactionPicker: FC<ReactionPickerProps> = ({chosen, onChoose, onDismiss}) => {
  useDismissKey(useIsFocused(), onDismiss);
  return (
    <View role="group" aria-label="Choose a reaction" className="flex-row rounded-full bg-well">
      {REACTION_KINDS.map((kind, place) => (
        <ReactionChoice key={kind} kind={kind} place={place} isChosen={kind === chosen} onPress={() => onChoose(kind)} />
      ))}
    </View>
  );
};
