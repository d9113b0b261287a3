import {type FC, use} from 'react';
import {View} from 'react-native';
import {MAP_COLORS} from '../../utils/mapColors';
import {MapStyleContext} from '../../utils/MapStyleContext';

export const OwnDot: FC = () => (
  <View
    role="img"
    aria-label="Your position"
    className="size-20 rounded-full border-3 border-white shadow-card"
    style={{backgroundColor: MAP_COLORS[use(MapStyleContext)].own}}
  />
);
