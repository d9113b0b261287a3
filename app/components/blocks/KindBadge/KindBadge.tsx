import {ENTRY_KINDS, type EntryType} from '@journal/core/entries/entryKinds';
import type {FC} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';

export const KindBadge: FC<{type: EntryType; size?: number}> = ({type, size = 32}) => (
  <View className="items-center justify-center rounded-full" style={{width: size, height: size, backgroundColor: ENTRY_KINDS[type].color}}>
    <Icon name={ENTRY_KINDS[type].icon} size={Math.round(size * 0.62)} tone="white" />
  </View>
);
