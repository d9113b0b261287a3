import {achievementsOf, achievementTitle} from '@journal/core/achievements/achievementsOf';
import {localDateOf} from '@journal/core/calendar/localDate';
import {monthGrid} from '@journal/core/calendar/monthGrid';
import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {type FC, useMemo, useState} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useHistory} from '@/hooks/useHistory';
import {useToday} from '@/hooks/useToday';
import {DayCell} from './components/DayCell';

type MonthCalendarProps = {chosenDay: string | null; onChooseDay: (day: string | null) => void};

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export const MonthCalendar: FC<MonthCalendarProps> = ({chosenDay, onChooseDay}) => {
  const {entries, isComplete} = useHistory();
  const today = useToday();
  const [monthsBack, setMonthsBack] = useState(0);
  const month = useMemo(() => addMonths(today, -monthsBack), [today, monthsBack]);
  // A first can only be told from the whole history.
  const achievements = useMemo(() => isComplete ? achievementsOf(entries) : [], [entries, isComplete]);
  const weeks = useMemo(() => monthGrid(month, entries, achievements), [month, entries, achievements]);
  const chosen = weeks.flat().find((cell) => cell?.day === chosenDay);

  const turn = (months: number): void => {
    setMonthsBack(monthsBack + months);
    onChooseDay(null);
  };
  return (
    <Card className="gap-0 p-xs">
      <View className="flex-row items-center">
        <Typography role="heading" aria-live="polite" variant="heading" className="flex-1 pl-s">{format(month, 'MMMM yyyy')}</Typography>
        <IconButton icon="chevron-left" label="Previous month" tone="link" onPress={() => turn(1)} />
        <IconButton icon="chevron-right" label="Next month" tone={monthsBack ? 'link' : 'muted'} disabled={!monthsBack} onPress={() => turn(-1)} />
      </View>
      <View aria-hidden className="flex-row pb-xs">
        {WEEKDAYS.map((name) => <Typography key={name} variant="caption" numberOfLines={1} className="flex-1 text-center">{name}</Typography>)}
      </View>
      {weeks.map((week, row) => (
        <View key={row} className="flex-row">
          {week.map((cell, column) => (
            <View key={column} className="flex-1">
              {cell && (
                <DayCell
                  cell={cell}
                  isToday={cell.day === localDateOf(today).day}
                  isChosen={cell === chosen}
                  onPress={() => onChooseDay(cell === chosen ? null : cell.day)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      {chosen && (
        <View className="mx-s mt-xs border-t border-line">
          <View className="flex-row items-center justify-between gap-s">
            <Typography role="heading" className="shrink font-bold">{format(chosen.date, 'EEEE d MMMM')}</Typography>
            <TextButton label="Show all days" onPress={() => onChooseDay(null)} />
          </View>
          {chosen.achievements.map((achievement) => (
            <View key={achievement.type + achievement.kind} className="flex-row items-center gap-xs pb-s">
              <Icon name="star" size={18} color={ENTRY_KINDS[achievement.type].color} />
              <Typography className="shrink">{achievementTitle(achievement)}</Typography>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
};
