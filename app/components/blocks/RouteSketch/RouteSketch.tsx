import {ENTRY_KINDS, type GpsType} from '@journal/core/entries/entryKinds';
import type {Position} from '@journal/core/geo/position';
import {decodeLine} from '@journal/core/lines/decodeLine';
import {sketchPath} from '@journal/core/lines/sketchPath';
import {type FC, useMemo, useState} from 'react';
import {type LayoutChangeEvent, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useIsDark} from '@/hooks/useIsDark';
import {usePalette} from '@/hooks/usePalette';

type Props = {type: GpsType | 'saved'} & (
  | {segments: readonly (readonly Position[])[]; line?: never}
  | {line: readonly string[]; segments?: never}
);

/** Drawn at this size, scaled to fit, until the real one is known, so that a card never shows empty. */
const USUAL_SIZE = {width: 330, height: 180};
/** A smaller box shows the drawing shrunk, as the padding and the end marks would leave no room for the path. */
const LEAST_SIDE = 160;

/** A path with no map under it. It fills its parent. The start is a ring and the end a dot. */
export const RouteSketch: FC<Props> = ({type, segments, line}) => {
  const palette = usePalette();
  const isDark = useIsDark();
  const [size, setSize] = useState(USUAL_SIZE);
  const sketch = useMemo(() => sketchPath(segments ?? decodeLine(line), size), [segments, line, size]);
  const color = type === 'saved' ? palette.muted : ENTRY_KINDS[type][isDark ? 'glow' : 'color'];
  const measure = ({nativeEvent: {layout: {width, height}}}: LayoutChangeEvent): void => {
    const shrinking = Math.max(1, LEAST_SIDE / Math.min(width, height));
    if (width > 0 && height > 0) setSize({width: width * shrinking, height: height * shrinking});
  };

  return (
    <View className="h-full w-full" accessible role="img" aria-label={sketch ? 'Outline of the route' : 'No route recorded'} onLayout={measure}>
      {sketch && (
        <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
          <Path
            d={sketch.path}
            fill="none"
            stroke={color}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={type === 'saved' ? [5, 8] : undefined}
          />
          <Circle cx={sketch.start.x} cy={sketch.start.y} r={7} fill={palette.card} stroke={color} strokeWidth={3} />
          <Circle cx={sketch.end.x} cy={sketch.end.y} r={4.5} fill={palette.ink} stroke={palette.card} strokeWidth={1.5} />
        </Svg>
      )}
    </View>
  );
};
