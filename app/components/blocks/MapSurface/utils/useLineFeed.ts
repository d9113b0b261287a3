import {useLayoutEffect, useState} from 'react';
import {Feed} from '@/utils/Feed/Feed';
import type {MapEngineProps} from '../types/MapEngineProps';
import type {MapLine} from '../types/MapLine';
import type {MapSurfaceProps} from '../types/MapSurfaceProps';

export function useLineFeed(lines: MapSurfaceProps['lines']): MapEngineProps['lines'] {
  const [listed] = useState(() => new Feed<readonly MapLine[]>([]));
  useLayoutEffect(() => {
    if (!(lines instanceof Feed)) listed.publish(lines);
  }, [listed, lines]);
  return lines instanceof Feed ? lines : listed;
}
