import type {FC} from 'react';
import type {WebMapProps} from '../WebMap/WebMap';

type Chunk = {WebMap: FC<WebMapProps>};

let loaded: Chunk | undefined;

export const loadedWebMap = (): Chunk | undefined => loaded;

/** MapLibre is a chunk of its own, which nobody fetches before they have signed in. */
export async function loadWebMap(): Promise<Chunk> {
  const chunk = await import('../WebMap/WebMap');
  if (!loaded) chunk.startMapLibre();
  return loaded = chunk;
}
