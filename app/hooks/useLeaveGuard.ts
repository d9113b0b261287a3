import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {mayDiscard} from '@/utils/askToConfirm/mayDiscard';
import {useUnloadWarning} from './useUnloadWarning';

/** Asks before leaving a screen with unsaved input. Call the result once it is saved, before navigating away. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  useUnloadWarning(hasUnsavedInput);
  usePreventRemove(hasUnsavedInput, async ({data}) => {
    if (isSaved.current || await mayDiscard()) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
