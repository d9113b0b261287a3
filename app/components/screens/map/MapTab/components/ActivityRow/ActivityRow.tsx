import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {formatDistance, withThousands} from '@journal/core/format/formatDistance';
import {formatDuration} from '@journal/core/format/formatDuration';
import {formatDay, formatTime} from '@journal/core/format/formatInstant';
import type {Route} from '@journal/core/lines/route';
import type {FC} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {KindBadge} from '@/components/blocks/KindBadge/KindBadge';
import {MenuRow} from '@/components/blocks/MenuRow/MenuRow';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useUnits} from '@/hooks/useUnits';
import type {ListRow} from '../../utils/layOutRows';

type ActivityRowProps = {row: ListRow; onOpen: (route: Pick<Route, 'id' | 'type'>) => void};

export const ActivityRow: FC<ActivityRowProps> = ({row: {content, length}, onOpen}) => {
  const units = useUnits();
  if ('count' in content) {
    return (
      // Not quite opaque: Chromium leaves a blank band on the map behind a sticky heading that is.
      <View className="flex-row items-center justify-between bg-page px-m opacity-99" style={{height: length}}>
        <Typography role="heading" variant="caption" className="font-semibold text-ink">{content.id}</Typography>
        <Typography variant="caption">{withThousands(content.count)}</Typography>
      </View>
    );
  }
  const distance = formatDistance(content.distanceM, units);
  return (
    <View className="justify-center overflow-hidden pr-s pl-m" style={{height: length}}>
      {'type' in content ? (
        <MenuRow
          leading={<KindBadge type={content.type} />}
          label={formatDay(content.startedAt)}
          detail={`${ENTRY_KINDS[content.type].label} at ${formatTime(content.startedAt)} · ${formatDuration(content.durationSec)}`}
          value={distance}
          onPress={() => onOpen(content)}
        />
      ) : (
        <MenuRow
          leading={<Icon name="map-marker-path" size={32} tone="muted" />}
          label={content.name}
          value={distance}
          onPress={() => onOpen({id: content.id, type: 'saved'})}
        />
      )}
    </View>
  );
};
