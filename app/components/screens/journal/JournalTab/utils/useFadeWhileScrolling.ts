import type {ViewStyle} from 'react-native';
import {type AnimatedStyle, useAnimatedStyle, useSharedValue, withDelay, withSequence, withTiming} from 'react-native-reanimated';

const FADED = 0.25;
const RETURN_AFTER_MS = 250;

/** Each scroll event restarts the wait, as the web sends no event when scrolling ends. */
export function useFadeWhileScrolling(): {style: AnimatedStyle<ViewStyle>; onScroll: () => void} {
  const opacity = useSharedValue(1);
  return {
    style: useAnimatedStyle(() => ({opacity: opacity.get()})),
    onScroll: () => opacity.set(withSequence(withTiming(FADED, {duration: 80}), withDelay(RETURN_AFTER_MS, withTiming(1)))),
  };
}
