import type {Route} from '@journal/core/lines/route';
import {RouteIndex} from '@journal/core/lines/RouteIndex';
import {useState} from 'react';

/** The index of these routes, which must be the same array until they change. Each index carries on from the last one's work. */
export function useRouteIndex(routes: readonly Route[]): RouteIndex {
  const [built, setBuilt] = useState(() => ({routes, index: new RouteIndex(routes)}));
  if (built.routes === routes) return built.index;
  const index = new RouteIndex(routes, built.index);
  setBuilt({routes, index});
  return index;
}
