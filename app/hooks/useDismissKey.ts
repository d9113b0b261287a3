import {useEffect} from 'react';
import {BackHandler} from 'react-native';

/** Android's Back, for as long as there is something to dismiss. */
export function useDismissKey(isActive: boolean, onDismiss: () => void): void {
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onDismiss]);
}
