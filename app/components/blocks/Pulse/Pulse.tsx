import {type FC, type PropsWithChildren, useEffect} from 'react';
import Animated, {cancelAnimation, useAnimatedStyle, useReducedMotion, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';

const BEAT_MS = 700;

/** It swells and never fades, so text inside keeps its contrast. */
export const Pulse: FC<PropsWithChildren<{isActive?: boolean}>> = ({isActive = true, children}) => {
  const isStill = useReducedMotion() || !isActive;
  const beat = useSharedValue(0);

  useEffect(() => {
    beat.set(isStill ? 0 : withRepeat(withTiming(1, {duration: BEAT_MS}), -1, true));
    return () => cancelAnimation(beat);
  }, [beat, isStill]);

  const style = useAnimatedStyle(() => ({transform: [{scale: 1 + 0.12 * beat.get()}]}));
  return <Animated.View style={style}>{children}</Animated.View>;
};
