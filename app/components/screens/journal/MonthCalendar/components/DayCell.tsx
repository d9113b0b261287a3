import {achievementTitle} from '@journal/core/achievements/achievementsOf';
import type {CalendarDay} from '@journal/core/calendar/monthGrid';
import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {format} from 'date-fns/format';
import type {FC} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {classNames} from '@/utils/classNames';

type DayCellProps = {cell: CalendarDay; isToday: boolean; isChosen: boolean; onPress: () => void};

export const DayCell: FC<DayCellProps> = ({cell: {date, types, achievements}, isToday, isChosen, onPress}) => {
  const marks = [...types.map((type) => ENTRY_KINDS[type].label), ...achievements.map(achievementTitle)];
  const starred = types.filter((type) => achievements.some((achievement) => achievement.type === type));
  return (
    <Tappable
      aria-label={[format(date, 'EEEE d MMMM'), isToday && 'today', ...marks, isChosen && 'chosen'].filter(Boolean).join(', ')}
      onPress={onPress}
      className={classNames('min-w-0 grow items-center justify-start gap-2 rounded-control border-2 py-3', isChosen ? 'border-ink' : 'border-card')}
    >
      <Typography maxFontSizeMultiplier={1.6} className={isToday ? 'font-bold text-link' : undefined}>{date.getDate()}</Typography>
      <View className="min-h-12 flex-row flex-wrap items-center justify-center gap-2">
        {types.map((type) => (
          <View key={type} testID="day-dot" className="h-7 w-7 rounded-full" style={{backgroundColor: ENTRY_KINDS[type].color}} />
        ))}
        {starred.map((type) => <Icon key={`star ${type}`} name="star" size={12} color={ENTRY_KINDS[type].color} />)}
      </View>
    </Tappable>
  );
};
