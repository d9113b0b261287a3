import {type FC, memo, use} from 'react';
import {Text, View} from 'react-native';
import {MAP_COLORS} from '../../utils/mapColors';
import {MapStyleContext} from '../../utils/MapStyleContext';
import type {ViewFeed} from '../../utils/ViewFeed';
import {ScaleBar} from '../ScaleBar/ScaleBar';

type MapFooterProps = {feed: ViewFeed; bottomInset: number; note: string};

/** The scale, and under it the map's credits or the reason that it has no streets. */
const Footer: FC<MapFooterProps> = ({feed, bottomInset, note}) => {
  const colors = MAP_COLORS[use(MapStyleContext)];
  return (
    <View className="absolute left-7 right-76 items-start gap-2" style={{bottom: bottomInset + 5, pointerEvents: 'none'}}>
      <ScaleBar feed={feed} />
      <Text className="rounded-control px-3 text-[11px]" style={{color: colors.label, backgroundColor: `${colors.land}cc`}}>{note}</Text>
    </View>
  );
};

export const MapFooter = memo(Footer);
