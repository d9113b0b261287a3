import {useEffect} from 'react';
import {AppState, Platform} from 'react-native';
import {useAppServices} from './useAppServices';

const HEARTBEAT_MS = 10_000;

/** While the app is in front: notes that the session is alive, and on each return rereads the permission and restarts updates. */
export function useRecorderUpkeep(): void {
  const {recorder, recordingFeed, locator} = useAppServices();
  useEffect(() => {
    // A heartbeat that cannot be stored is made up for by the next.
    const beat = (): Promise<void> => recorder.keepAlive().catch(() => undefined);
    const wake = (): void => void Promise.all([beat(), locator.refreshAccess(), recordingFeed.align()]);
    const isInFront = (): boolean => AppState.currentState !== 'background';
    if (isInFront()) wake();
    const timer = setInterval(() => isInFront() && void beat(), HEARTBEAT_MS);
    const subscription = AppState.addEventListener('change', (state) => state === 'active' ? wake() : void beat());
    // Location can be switched on from Android's shade, which is no change of state. Updates started without it stay dead.
    const focus = Platform.OS === 'android' ? AppState.addEventListener('focus', wake) : undefined;
    return () => {
      clearInterval(timer);
      subscription.remove();
      focus?.remove();
    };
  }, [recorder, recordingFeed, locator]);
}
