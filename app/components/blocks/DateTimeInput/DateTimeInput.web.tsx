import {endOfToday} from 'date-fns/endOfToday';
import {format} from 'date-fns/format';
import {type FC, useState} from 'react';
import type {DateTimeInputProps} from './types/DateTimeInputProps';

/** What react-native-web gives to text; an input inherits none. */
const SYSTEM_FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

const asLocalText = (date: Date): string => format(date, "yyyy-MM-dd'T'HH:mm");

export const DateTimeInput: FC<DateTimeInputProps> = ({label, value, onChange}) => {
  // The browser keeps a half-typed date only while nothing writes to the input.
  const [initial] = useState(() => asLocalText(value));
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={initial}
      max={asLocalText(endOfToday())}
      onChange={(event) => onChange(new Date(event.target.value))}
      className="box-border min-h-touch min-w-0 rounded-control border-0 bg-well px-s text-body text-ink"
      style={{colorScheme: 'light dark', fontFamily: SYSTEM_FONT}}
    />
  );
};
