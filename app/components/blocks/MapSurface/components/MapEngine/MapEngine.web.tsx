import {useQuery} from '@tanstack/react-query';
import {type FC, useEffect, useState} from 'react';
import {getConfigOptions} from '@/openapi-client/@tanstack/react-query.gen';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {SketchMap} from '../SketchMap/SketchMap';
import type {WebMapProps} from '../WebMap/WebMap';

// Not React.lazy: Suspense holds back what has loaded for up to 300 ms after showing a fallback.
let loaded: {WebMap: FC<WebMapProps>} | undefined;

/** MapLibre is a chunk of its own, fetched when the first map is shown. */
export const MapEngine: FC<MapEngineProps> = (props) => {
  const [chunk, setChunk] = useState(loaded);
  const [failure, setFailure] = useState<string>();
  const basemapUrl = useQuery({...getConfigOptions(), staleTime: Infinity}).data?.basemapUrl ?? undefined;

  useEffect(() => {
    import('../WebMap/WebMap').then((module) => setChunk(loaded = module), () => setFailure("Couldn't load the map. Showing routes only"));
  }, []);

  if (failure) return <SketchMap {...props} reason={failure} />;
  return chunk && <chunk.WebMap {...props} basemapUrl={basemapUrl} onUnsupported={() => setFailure('No streets: WebGL is off in this browser')} />;
};
