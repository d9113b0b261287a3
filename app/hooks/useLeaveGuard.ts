import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {askToConfirm} from '@/utils/askToConfirm/askToConfirm';

/** Asks before leaving a screen with unsaved input. Call the result once it is saved, before navigating away. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    const question = {title: 'Discard your changes?', confirmLabel: 'Discard', cancelLabel: 'Keep editing'};
    if (isSaved.current || await askToConfirm(question)) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
