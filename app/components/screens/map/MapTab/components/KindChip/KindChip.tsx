import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {formatCount} from '@journal/core/format/formatCount';
import {withThousands} from '@journal/core/format/formatDistance';
import type {KindTotals} from '@journal/core/stats/totalsByKind';
import type {FC} from 'react';
import {View} from 'react-native';
import {KindBadge} from '@/components/blocks/KindBadge/KindBadge';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {classNames} from '@/utils/classNames';

export const KindChip: FC<{kind: KindTotals; isPicked: boolean; onPress: () => void}> = ({kind: {type, count}, isPicked, onPress}) => (
  <Tappable role="checkbox" aria-label={formatCount(count, ENTRY_KINDS[type].noun)} aria-checked={isPicked} onPress={onPress}>
    <View className={classNames('flex-row items-center gap-xs rounded-full p-4 pr-s', isPicked ? 'bg-ink' : 'bg-well')}>
      <KindBadge type={type} size={24} />
      <Typography className={classNames('font-figure', isPicked && 'text-card')}>{withThousands(count)}</Typography>
    </View>
  </Tappable>
);
