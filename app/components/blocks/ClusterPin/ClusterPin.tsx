import {pinCountText} from '@journal/core/clustering/pinText';
import {type FC, use} from 'react';
import {colorOfKind} from '@/components/blocks/MapSurface/utils/lookOfLine';
import {MAP_COLORS} from '@/components/blocks/MapSurface/utils/mapColors';
import {MapStyleContext} from '@/components/blocks/MapSurface/utils/MapStyleContext';
import {Dial} from './components/Dial/Dial';
import {TURN} from './components/Dial/dialLook';
import {ringArcs, type TypeCounts} from './ringArcs';

const GAP = 1.5 / TURN;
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
    <Dial
      arcs={arcs.map(({type, start, share}) => ({color: colorOfKind(type, mapStyle), start: start + gap / 2, share: share - gap}))}
      discColor={pin}
      centreColor={isChosen ? ink : pin}
      text={text}
      textStyle={{color: isChosen ? pin : ink, fontSize: FONT_SIZES[text.length - 1]}}
    />
  );
};
