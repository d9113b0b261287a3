import {type FC, useEffect, useState} from 'react';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {SketchMap} from '../SketchMap/SketchMap';
import {loadedWebMap, loadWebMap} from './loadWebMap';

export const MapEngine: FC<MapEngineProps> = (props) => {
  // Not React.lazy: Suspense holds back what has loaded for up to 300 ms after showing a fallback.
  const [chunk, setChunk] = useState(loadedWebMap);
  const [failure, setFailure] = useState<string>();

  useEffect(() => {
    loadWebMap().then(setChunk, () => setFailure("Couldn't load the map. Showing routes only"));
  }, []);

  if (failure) return <SketchMap {...props} reason={failure} />;
  return chunk && <chunk.WebMap {...props} onUnsupported={() => setFailure('No streets: WebGL is off in this browser')} />;
};
