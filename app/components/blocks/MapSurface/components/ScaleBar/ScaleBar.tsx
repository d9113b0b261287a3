import {type FC, use, useSyncExternalStore} from 'react';
import {Text, View} from 'react-native';
import {useUnits} from '@/hooks/useUnits';
import {MAP_COLORS} from '../../utils/mapColors';
import {MapStyleContext} from '../../utils/MapStyleContext';
import {scaleOf} from '../../utils/scaleOf';
import type {ViewFeed} from '../../utils/ViewFeed';
import {BRACKET, FIGURE, PLATE} from './scaleBarLook';

export const ScaleBar: FC<{feed: ViewFeed}> = ({feed}) => {
  const units = useUnits();
  const {label: color, land} = MAP_COLORS[use(MapStyleContext)];
  // Two plain values, so that a pan renders nothing.
  const label = useSyncExternalStore(feed.subscribe, () => scaleOf(feed.view, units).label);
  const width = useSyncExternalStore(feed.subscribe, () => scaleOf(feed.view, units).width);
  return (
    <View aria-hidden className={PLATE} style={{backgroundColor: `${land}cc`}}>
      <Text className={FIGURE} style={{color}}>{label}</Text>
      <View style={{...BRACKET, width, borderColor: color}} />
    </View>
  );
};
