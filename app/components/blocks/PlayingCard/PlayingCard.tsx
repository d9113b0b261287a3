import {cardName, rankSign, suitName} from '@journal/core/poker/cards';
import type {FC} from 'react';
import {View} from 'react-native';
import {Typography} from '@/components/blocks/Typography/Typography';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {classNames} from '@/utils/classNames';

const SUIT_ICONS: Record<string, IconName> = {spades: 'cards-spade', hearts: 'cards-heart', diamonds: 'cards-diamond', clubs: 'cards-club'};

export const PlayingCard: FC<{card: string; className?: string}> = ({card, className}) => {
  const suit = suitName(card);
  const isRed = suit === 'hearts' || suit === 'diamonds';
  return (
    <View
      accessible
      role="img"
      aria-label={cardName(card)}
      className={classNames('min-h-touch min-w-34 items-center justify-center rounded-control border border-line bg-page', className)}
    >
      <Typography className={classNames('font-bold', isRed && 'text-link')}>{rankSign(card)}</Typography>
      <Icon name={SUIT_ICONS[suit] ?? 'cards'} size={15} tone={isRed ? 'link' : 'ink'} />
    </View>
  );
};
