import type {Position} from '@journal/core/geo/position';
import {type FC, useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';
import {LAYERS} from '../../utils/markerLayers';
import type {ViewFeed} from '../../utils/ViewFeed';
import {OwnDot} from '../OwnDot/OwnDot';
import {OwnRipple, RIPPLE_SIZE} from '../OwnRipple/OwnRipple';
import {placeElement} from './placeElement';

export const WebOwnPosition: FC<{feed: ViewFeed; position: Position}> = ({feed, position}) => {
  const element = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const place = (): void => placeElement(element.current!, position, feed.view);
    place();
    return feed.subscribe(place);
  }, [feed, position]);

  return (
    <div ref={element} className="map-marker" style={{zIndex: LAYERS.ownPosition}}>
      <View className="items-center justify-center" style={{width: RIPPLE_SIZE, height: RIPPLE_SIZE}}>
        <OwnRipple />
        <OwnDot />
      </View>
    </div>
  );
};
