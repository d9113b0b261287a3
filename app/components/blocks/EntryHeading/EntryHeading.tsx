import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import type {EntrySummary} from '@journal/core/entries/entrySchemas';
import {formatDay, formatTime} from '@journal/core/format/formatInstant';
import type {FC} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {KindBadge} from '@/components/blocks/KindBadge/KindBadge';
import {Typography} from '@/components/blocks/Typography/Typography';

export const EntryHeading: FC<{entry: Pick<EntrySummary, 'type' | 'startedAt' | 'isPublic'>}> = ({entry}) => (
  <View className="flex-row items-center gap-s">
    <KindBadge type={entry.type} size={36} />
    <View className="shrink grow flex-row items-center gap-xs">
      <Typography variant="heading" className="shrink">{ENTRY_KINDS[entry.type].label}</Typography>
      {entry.isPublic && <View accessible role="img" aria-label="Public"><Icon name="earth" size={18} tone="muted" /></View>}
    </View>
    <View className="shrink items-end">
      <Typography className="text-right">{formatDay(entry.startedAt)}</Typography>
      <Typography variant="caption">{formatTime(entry.startedAt)}</Typography>
    </View>
  </View>
);
