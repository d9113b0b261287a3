import {toScreen} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';
import {type RefObject, useLayoutEffect, useState} from 'react';
import type {ViewFeed} from '../../utils/ViewFeed';

/** Keeps an element centred on a place while the camera moves, without rendering. Gives the call that moves it to another. */
export function usePlacement(feed: ViewFeed, element: RefObject<HTMLElement | null>, start: Position): (position: Position) => void {
  const [place] = useState(() => {
    let position = start;
    return (next: Position = position): void => {
      const {x, y} = toScreen(position = next, feed.view);
      element.current?.style.setProperty('translate', `${x}px ${y}px`);
    };
  });
  useLayoutEffect(() => {
    place();
    return feed.subscribe(() => place());
  }, [feed, place]);
  return place;
}
