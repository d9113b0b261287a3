import {cardName, DECK_BY_SUIT} from '@journal/core/poker/cards';
import {canDeal, type Deal, withCard} from '@journal/core/poker/dealCards';
import type {FC} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {PlayingCard} from '@/components/blocks/PlayingCard/PlayingCard';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {classNames} from '@/utils/classNames';

/** The narrowest window that holds seven thumb-sized cards in a row. */
const SEVEN_ACROSS_PX = 360;

export const DeckPicker: FC<{deal: Deal; onChange: (deal: Deal) => void}> = ({deal, onChange}) => {
  const cardWidth = useWindowDimensions().width < SEVEN_ACROSS_PX ? 'w-[19.99%]' : 'w-[14.28%]';
  return (
    <View className="-mx-4 gap-xs">
      {DECK_BY_SUIT.map((suit) => (
        <View key={suit[0]} className="flex-row flex-wrap border-t border-line pt-xs">
          {suit.map((card) => (
            <Tappable
              key={card}
              aria-label={cardName(card)}
              disabled={!canDeal(deal, card)}
              onPress={() => onChange(withCard(deal, card))}
              className={classNames(cardWidth, 'p-2', !canDeal(deal, card) && 'opacity-25')}
            >
              <PlayingCard card={card} />
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
};
