import DateTimePicker from '@react-native-community/datetimepicker';
import {act, screen} from '@testing-library/react-native';
import {Platform, TurboModuleRegistry} from 'react-native';
import {tap} from './launchApp';

/** Answers the platform's own picker: one control on iOS, two dialogs on Android. */
export async function chooseDate(date: Date) {
  if (Platform.OS === 'ios') return act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date));
  for (const [mode, dialog] of [['date', 'RNCDatePicker'], ['time', 'RNCTimePicker']]) {
    TurboModuleRegistry.getEnforcing(dialog).open.mockResolvedValueOnce({action: `${mode}SetAction`, timestamp: date.getTime(), utcOffset: 0});
    await tap(new RegExp(`^Change the ${mode}`));
  }
}
