import {toScreen} from '@journal/core/geo/mercator';
import {type FC, useImperativeHandle} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {useFeed} from '@/hooks/useFeed';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {MARKER_SIZE} from '../../types/MapMarker';
import {layerOf} from '../../utils/markerLayers';
import {squareAt} from '../../utils/squareAt';
import {MapFooter} from '../MapFooter/MapFooter';
import {MarkerFace} from '../MarkerFace/MarkerFace';
import {OwnDot} from '../OwnDot/OwnDot';
import {OwnRipple, RIPPLE_SIZE} from '../OwnRipple/OwnRipple';
import {SketchLines} from './SketchLines';
import {useSketchGestures} from './useSketchGestures';

/** Stands in where no map can be drawn: the same lines and pins on bare ground, and the reason. */
export const SketchMap: FC<MapEngineProps & {reason: string}> = ({ref, feed, ownPosition, isStill, ...props}) => {
  const {view} = useFeed(feed);
  const markers = useFeed(props.markers);
  const gestures = useSketchGestures({feed, onPress: props.onPress, onLongPress: props.onLongPress});
  const zoomBy = (step: number): void => feed.report({...view, zoom: view.zoom + step}, {isResting: true, isByMember: true});

  useImperativeHandle(ref, () => ({
    moveTo: (camera) => feed.report(camera, {isResting: true, isByMember: false}),
    capture: async () => undefined,
  }), [feed]);

  return (
    <View className="flex-1">
      <View accessible role="img" aria-label={props.label} className="flex-1" {...(isStill ? {} : gestures)}>
        <SketchLines view={view} lines={props.lines} dots={props.dots} mapStyle={props.mapStyle} />
      </View>
      {ownPosition && (
        <View style={[squareAt(toScreen(ownPosition, view), RIPPLE_SIZE), {pointerEvents: 'none'}]}>
          <OwnRipple />
          <OwnDot />
        </View>
      )}
      {markers.filter(({isLeaving}) => !isLeaving).sort((a, b) => layerOf(a) - layerOf(b)).map(({id, position, label, face}) => (
        <View key={id} style={squareAt(toScreen(position, view), MARKER_SIZE)}>
          <Tappable aria-label={label} className="size-40 min-h-40 min-w-40 items-center" onPress={() => props.onMarkerPress(id)}>
            <MarkerFace face={face} />
          </Tappable>
        </View>
      ))}
      {!isStill && (
        <View className="absolute left-s rounded-card bg-card shadow-card" style={{bottom: props.bottomInset + 64}}>
          <IconButton icon="plus" label="Zoom in" onPress={() => zoomBy(1)} />
          <IconButton icon="minus" label="Zoom out" onPress={() => zoomBy(-1)} />
        </View>
      )}
      <MapFooter feed={feed} bottomInset={props.bottomInset} note={props.reason} />
    </View>
  );
};
