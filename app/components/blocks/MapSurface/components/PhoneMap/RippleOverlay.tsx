import {toScreen} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';
import {type FC, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {squareAt} from '../../utils/squareAt';
import type {ViewFeed} from '../../utils/ViewFeed';
import {OwnRipple, RIPPLE_SIZE} from '../OwnRipple/OwnRipple';

/** A pulse inside a marker freezes on Android, so it lies over the map, and hides while the map moves under it. */
export const RippleOverlay: FC<{feed: ViewFeed; position: Position}> = ({feed, position}) => {
  const view = useSyncExternalStore(feed.subscribe, () => feed.latest().isResting ? feed.view : undefined);
  return view && <View style={[squareAt(toScreen(position, view), RIPPLE_SIZE), {pointerEvents: 'none'}]}><OwnRipple /></View>;
};
