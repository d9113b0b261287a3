import {formatDay, formatTime} from '@journal/core/format/formatInstant';
import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {endOfToday} from 'date-fns/endOfToday';
import type {FC} from 'react';
import {Platform, View} from 'react-native';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {usePalette} from '@/hooks/usePalette';
import type {DateTimeInputProps} from './types/DateTimeInputProps';

export const DateTimeInput: FC<DateTimeInputProps> = ({label, value, onChange}) => {
  const palette = usePalette();
  const picker = {value, maximumDate: endOfToday(), onValueChange: (_: unknown, picked: Date) => onChange(picked)};
  if (Platform.OS === 'ios') {
    return <DateTimePicker {...picker} accessibilityLabel={label} mode="datetime" display="compact" accentColor={palette.link} />;
  }

  // Android has one dialog for the date and another for the time.
  return (
    <View className="shrink flex-row flex-wrap justify-end gap-xs">
      {([['date', formatDay(value)], ['time', formatTime(value)]] as const).map(([mode, text]) => (
        <Tappable
          key={mode}
          aria-label={`Change the ${mode}, ${text}`}
          onPress={() => DateTimePickerAndroid.open({...picker, mode})}
          className="rounded-control bg-well px-s"
        >
          <Typography>{text}</Typography>
        </Tappable>
      ))}
    </View>
  );
};
