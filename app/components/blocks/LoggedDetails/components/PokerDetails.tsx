import type {SummaryOf} from '@journal/core/entries/entrySchemas';
import {bestHand} from '@journal/core/poker/bestHand';
import {POKER_LABELS, formatResult} from '@journal/core/poker/pokerText';
import type {FC} from 'react';
import {View} from 'react-native';
import {PlayingCard} from '@/components/blocks/PlayingCard/PlayingCard';
import {Expander} from './Expander';
import {Fact} from './Fact';

const CardsFact: FC<{label: string; cards: string[]}> = ({label, cards}) => (
  <Fact label={label}>
    <View className="shrink flex-row flex-wrap justify-end gap-xs">{cards.map((card) => <PlayingCard key={card} card={card} />)}</View>
  </Fact>
);

export const PokerDetails: FC<{entry: SummaryOf<'poker'>; isOpen: boolean}> = ({entry: {poker}, isOpen}) => {
  const hand = bestHand([...poker.hole, ...poker.board]);
  return (
    <Expander summary={`${hand} · ${formatResult(poker)}`} isOpen={isOpen}>
      <CardsFact label="Hole cards" cards={poker.hole} />
      {poker.board.length > 0 && <CardsFact label="Board" cards={poker.board} />}
      <Fact label="Best hand">{hand}</Fact>
      <Fact label="Street reached">{POKER_LABELS[poker.streets]}</Fact>
      <Fact label="Result">{formatResult(poker)}</Fact>
    </Expander>
  );
};
