import {useQuery} from '@tanstack/react-query';
import type {MapLibreMap} from 'maplibre-gl';
import {type FC, memo, useEffect} from 'react';
import {getConfigOptions} from '@/openapi-client/@tanstack/react-query.gen';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {MapFooter} from '../MapFooter/MapFooter';
import {creditsOf, paintMap} from './paintMap';
import {markBusy} from './watchCamera';

/** The map's layers, and their credits. Mount it once the map's style has loaded. */
const Ground: FC<Pick<MapEngineProps, 'feed' | 'mapStyle' | 'bottomInset'> & {map: MapLibreMap}> = ({map, feed, mapStyle, bottomInset}) => {
  const basemapUrl = useQuery({...getConfigOptions(), staleTime: Infinity}).data?.basemapUrl ?? undefined;
  useEffect(() => {
    markBusy(map);
    paintMap(map, mapStyle, basemapUrl);
  }, [map, mapStyle, basemapUrl]);

  return <MapFooter feed={feed} bottomInset={bottomInset} note={creditsOf({hasStreets: Boolean(basemapUrl)})} />;
};

export const WebGround = memo(Ground);
