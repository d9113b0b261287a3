import {type FC, use, useEffect} from 'react';
import Animated, {cancelAnimation, Easing, useAnimatedStyle, useReducedMotion, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';
import {MAP_COLORS} from '../../utils/mapColors';
import {MapStyleContext} from '../../utils/MapStyleContext';

/** Wider than a pin, so that it shows when the member stands at their own front door. */
export const RIPPLE_SIZE = 76;
const RIPPLE_MS = 2000;
const STILL_SPREAD = 0.6;
const DISC = {position: 'absolute', width: RIPPLE_SIZE, height: RIPPLE_SIZE, borderRadius: RIPPLE_SIZE / 2} as const;

/** The pulse around the member's position; with reduced motion, a still halo. */
export const OwnRipple: FC = () => {
  const isReduced = useReducedMotion();
  const spread = useSharedValue(isReduced ? STILL_SPREAD : 0);

  useEffect(() => {
    if (!isReduced) spread.set(withRepeat(withTiming(1, {duration: RIPPLE_MS, easing: Easing.out(Easing.quad)}), -1));
    return () => cancelAnimation(spread);
  }, [spread, isReduced]);

  const pulse = useAnimatedStyle(() => ({opacity: 0.5 * (1 - spread.get()), transform: [{scale: 0.25 + 0.75 * spread.get()}]}));
  return <Animated.View testID="own-ripple" style={[DISC, {backgroundColor: MAP_COLORS[use(MapStyleContext)].own}, pulse]} />;
};
