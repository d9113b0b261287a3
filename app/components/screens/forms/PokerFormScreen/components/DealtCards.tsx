import {bestHand} from '@journal/core/poker/bestHand';
import {cardName} from '@journal/core/poker/cards';
import {BOARD_SIZE, type Deal, HOLE_SIZE, withoutCard} from '@journal/core/poker/dealCards';
import type {FC, ReactElement} from 'react';
import {View} from 'react-native';
import {PlayingCard} from '@/components/blocks/PlayingCard/PlayingCard';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';

export const DealtCards: FC<{deal: Deal; onChange: (deal: Deal) => void}> = ({deal, onChange}) => {
  const cards = [...deal.hole, ...deal.board];

  const places = (label: string, held: string[], size: number): ReactElement => (
    <View role="group" aria-label={label} className="gap-xs" style={{flexGrow: size}}>
      <Typography variant="caption">{label}</Typography>
      <View className="flex-row">
        {Array.from({length: size}, (_, index) => held[index]).map((card, index) => card ? (
          <Tappable key={card} aria-label={`Put back ${cardName(card)}`} onPress={() => onChange(withoutCard(deal, card))} className="flex-1 p-2">
            <PlayingCard card={card} className="min-h-56" />
          </Tappable>
        ) : (
          <View key={index} className="min-w-touch flex-1 p-2">
            <View className="min-h-56 rounded-control border border-dashed border-muted" />
          </View>
        ))}
      </View>
    </View>
  );

  return (
    <View className="gap-s">
      <View className="flex-row flex-wrap gap-s">
        {places('Hole cards', deal.hole, HOLE_SIZE)}
        {places('Board', deal.board, BOARD_SIZE)}
      </View>
      <View role="status" aria-live="polite" className="min-h-32 items-center justify-center">
        {cards.length < HOLE_SIZE ? <Typography className="text-muted">Pick your two hole cards, then the board</Typography> : (
          <View className="rounded-full bg-ink px-m py-xs">
            <Typography className="font-semibold text-card">{bestHand(cards)}</Typography>
          </View>
        )}
      </View>
    </View>
  );
};
