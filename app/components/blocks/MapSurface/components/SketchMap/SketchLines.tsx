import {toScreen, type Viewport, worldWidthPx} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';
import type {FC} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {useFeed} from '@/hooks/useFeed';
import {DOT_RADIUS, DOT_RIM} from '../../types/MapDot';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {DASH} from '../../utils/lookOfLine';
import {strokesOf} from '../../utils/strokesOf';

/** The pen lifts where a line passes round the back of the world. */
function traceOf(points: readonly Position[], view: Viewport): string {
  const halfWorld = worldWidthPx(view.zoom) / 2;
  return points.map((point) => toScreen(point, view)).map(({x, y}, index, all) => {
    const isJoined = Math.abs(x - (all[index - 1]?.x ?? Infinity)) < halfWorld;
    return `${isJoined ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`;
  }).join('');
}

type SketchLinesProps = Pick<MapEngineProps, 'lines' | 'dots' | 'mapStyle'> & {view: Viewport};

export const SketchLines: FC<SketchLinesProps> = ({view, lines, dots, mapStyle}) => {
  // Lines that look alike share one path, so that hundreds of routes are a handful of views.
  const strokes = strokesOf(useFeed(lines), mapStyle);
  const traces = new Map<string, {stroke: typeof strokes[number]; parts: string[]}>();
  for (const stroke of strokes) {
    const look = `${stroke.order} ${stroke.color} ${stroke.width}`;
    const trace = traces.get(look) ?? {stroke, parts: []};
    trace.parts.push(traceOf(stroke.points, view));
    traces.set(look, trace);
  }

  return (
    <Svg width={view.width} height={view.height} style={{pointerEvents: 'none'}}>
      {[...traces].map(([look, {stroke, parts}]) => (
        <Path
          key={look}
          testID="sketch-line"
          d={parts.join('')}
          fill="none"
          stroke={stroke.color}
          strokeWidth={stroke.width}
          strokeDasharray={stroke.isDashed ? DASH.map((length) => length * stroke.width) : undefined}
          strokeLinecap={stroke.isDashed ? 'butt' : 'round'}
          strokeLinejoin="round"
        />
      ))}
      {dots.map(({id, position, fill, rim}) => {
        const {x, y} = toScreen(position, view);
        return <Circle key={id} cx={x} cy={y} r={DOT_RADIUS + DOT_RIM / 2} fill={fill} stroke={rim} strokeWidth={DOT_RIM} />;
      })}
    </Svg>
  );
};
