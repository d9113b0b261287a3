import './webMap.css';
import {GPUInitializationError, type MapLibreMap} from 'maplibre-gl';
import {type CSSProperties, type FC, useCallback, useEffect, useImperativeHandle, useState} from 'react';
import {flushSync} from 'react-dom';
import useLatestCallback from 'use-latest-callback';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {MAP_COLORS} from '../../utils/mapColors';
import {captureMap} from './captureMap';
import {createMap, toMapLibre} from './createMap';
import {BY_APP, watchCamera} from './watchCamera';
import {watchPresses} from './watchPresses';
import {WebDrawing} from './WebDrawing';
import {WebGround} from './WebGround';
import {WebMarkers} from './WebMarkers';

export {startMapLibre} from './createMap';

export type WebMapProps = MapEngineProps & {onUnsupported: () => void};

export const WebMap: FC<WebMapProps> = ({ref, feed, size, mapStyle, ...props}) => {
  const [map, setMap] = useState<MapLibreMap>();
  const [isStyled, setStyled] = useState(false);
  const [firstSize] = useState(size);
  const colors = MAP_COLORS[mapStyle];

  const open = useLatestCallback((container: HTMLElement): MapLibreMap | undefined => {
    try {
      const opened = createMap(container, feed.view, props);
      watchCamera(opened, feed);
      watchPresses(opened, props);
      // At once, or the first frame is an empty one.
      opened.once('style.load', () => flushSync(() => setStyled(true)));
      setMap(opened);
      return opened;
    } catch (error) {
      if (!(error instanceof GPUInitializationError)) throw error;
      props.onUnsupported();
      return undefined;
    }
  });
  const attach = useCallback((container: HTMLDivElement) => {
    const opened = open(container);
    return () => opened?.remove();
  }, [open]);

  useEffect(() => {
    if (size !== firstSize) map?.resize(BY_APP);
  }, [map, size, firstSize]);

  useImperativeHandle(ref, () => map && {
    moveTo: (camera, duration) => map.easeTo({...toMapLibre(camera), duration}, BY_APP),
    capture: () => captureMap(map, colors),
  }, [map, colors]);

  return (
    <>
      <div ref={attach} aria-busy style={{'--map-focus': colors.ink, 'isolation': 'isolate'} as CSSProperties} />
      {map && isStyled && <WebDrawing map={map} lines={props.lines} dots={props.dots} mapStyle={mapStyle} />}
      {map && <WebMarkers {...props} map={map} feed={feed} mapStyle={mapStyle} />}
      {map && isStyled && <WebGround map={map} feed={feed} mapStyle={mapStyle} bottomInset={props.bottomInset} />}
    </>
  );
};
