import type {ReactionKind} from '@journal/core/people/peopleSchemas';
import type {KnownReactions} from '@journal/core/people/withOwnReaction';
import {atom, useAtom} from 'jotai';
import {type FC, useId, useRef} from 'react';
import {View} from 'react-native';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {useOwnReaction} from '@/hooks/useOwnReaction';
import {ReactionCounts} from './components/ReactionCounts';
import {ReactionIcon} from './components/ReactionIcon';
import {ReactionPicker} from './components/ReactionPicker';

/** Opening one picker closes any other. */
const openBarAtom = atom<string | null>(null);

/** The last row of a card: the bone, and beside it the counts or the picker that it opens. */
export const ReactionBar: FC<{entryId: string; reactions: KnownReactions}> = ({entryId, reactions}) => {
  const {counts, mine, toggle, error} = useOwnReaction(entryId, reactions);
  const [openBar, setOpenBar] = useAtom(openBarAtom);
  const barId = useId();
  const isOpen = openBar === barId;
  const bone = useRef<View>(null);

  function close(): void {
    setOpenBar(null);
    // The keyboard's focus would go with the picker.
    bone.current?.focus();
  }

  function choose(kind: ReactionKind): void {
    toggle(kind);
    close();
  }

  return (
    <View>
      <View className="-mb-xs -ml-s flex-row items-center">
        <Tappable ref={bone} aria-label="React" aria-expanded={isOpen} onPress={() => setOpenBar(isOpen ? null : barId)} className="items-center">
          {isOpen ? <Icon name="close" tone="muted" /> : <ReactionIcon kind="bone" size={28} tone={mine ? 'link' : 'ink'} />}
        </Tappable>
        {isOpen ? <ReactionPicker chosen={mine} onChoose={choose} onDismiss={close} /> : <ReactionCounts counts={counts} mine={mine} />}
      </View>
      <ErrorText message={error && `Your reaction was not saved. ${error.message}`} />
    </View>
  );
};
