import {type FC, use} from 'react';
import {Text, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {MapStyleContext} from '@/components/blocks/MapSurface/utils/MapStyleContext';
import {CENTRE_RADIUS, type ClusterFace, dialOf, EDGE, RADIUS, RING_WIDTH, SIZE, TURN} from './dialLook';

export const ClusterPin: FC<ClusterFace> = (face) => {
  const {arcs, discColor, centreColor, text, textStyle} = dialOf(face, use(MapStyleContext));
  return (
    <View className="items-center justify-center rounded-full" style={{width: SIZE, height: SIZE, backgroundColor: discColor, boxShadow: EDGE}}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`} style={{position: 'absolute'}}>
        {centreColor !== discColor && <Circle r={CENTRE_RADIUS} fill={centreColor} />}
        {arcs.map(({color, start, share}) => (
          <Circle
            key={color}
            r={RADIUS}
            fill="none"
            stroke={color}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[share * TURN, TURN]}
            transform={`rotate(${360 * start - 90})`}
          />
        ))}
      </Svg>
      <Text allowFontScaling={false} className="font-figure" style={textStyle}>{text}</Text>
    </View>
  );
};
