import {Alert} from 'react-native';
import type {Question} from './openQuestion';

/** The system's alert, which unlike a modal can open over a sheet on iOS. */
export const askToConfirm = ({title, message, confirmLabel, cancelLabel = 'Cancel'}: Question): Promise<boolean> =>
  new Promise((answer) => Alert.alert(title, message, [
    {text: cancelLabel, style: 'cancel', onPress: () => answer(false)},
    {text: confirmLabel, style: 'destructive', onPress: () => answer(true)},
  ], {cancelable: true, onDismiss: () => answer(false)}));
