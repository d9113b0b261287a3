import {pinCountText} from '@journal/core/clustering/pinText';
import {type FC, use} from 'react';
import {Text, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {colorOfKind} from '@/components/blocks/MapSurface/utils/lookOfLine';
import {MAP_COLORS} from '@/components/blocks/MapSurface/utils/mapColors';
import {MapStyleContext} from '@/components/blocks/MapSurface/utils/MapStyleContext';
import {ringArcs, type TypeCounts} from './ringArcs';

const SIZE = 38;
const RING_WIDTH = 4;
const RADIUS = 15.5;
const TURN = 2 * Math.PI * RADIUS;
const EDGE = '0 0 1px #00000080';
const GAP = 1.5;
const FONT_SIZES = [17, 16, 14, 12];

type ClusterPinProps = {count: number; typeCounts: TypeCounts; isChosen?: boolean};

/** A marker's face: the count, in a ring divided by kind. The chosen cluster is drawn in reverse. */
export const ClusterPin: FC<ClusterPinProps> = ({count, typeCounts, isChosen = false}) => {
  const mapStyle = use(MapStyleContext);
  const {pin, ink} = MAP_COLORS[mapStyle];
  const arcs = ringArcs(typeCounts);
  const gap = arcs.length > 1 ? GAP : 0;
  const text = pinCountText(count);

  return (
    <View className="items-center justify-center rounded-full" style={{width: SIZE, height: SIZE, backgroundColor: pin, boxShadow: EDGE}}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`} style={{position: 'absolute'}}>
        {isChosen && <Circle r={RADIUS - RING_WIDTH / 2 - 1} fill={ink} />}
        {arcs.map(({type, start, share}) => (
          <Circle
            key={type}
            r={RADIUS}
            fill="none"
            stroke={colorOfKind(type, mapStyle)}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[share * TURN - gap, TURN]}
            transform={`rotate(${360 * (start + gap / 2 / TURN) - 90})`}
          />
        ))}
      </Svg>
      <Text allowFontScaling={false} className="font-figure" style={{color: isChosen ? pin : ink, fontSize: FONT_SIZES[text.length - 1]}}>
        {text}
      </Text>
    </View>
  );
};
