import type {GeoJSONSource, MapLibreMap} from 'maplibre-gl';
import {type FC, useEffect, useLayoutEffect, useRef} from 'react';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {type Drawing, lineChanges} from './lineChanges';
import {markBusy} from './watchCamera';

type WebDrawingProps = Pick<MapEngineProps, 'lines' | 'dots' | 'mapStyle'> & {map: MapLibreMap};

/** Keeps the canvas in step with the props. Mount it once the map's style has loaded. */
export const WebDrawing: FC<WebDrawingProps> = ({map, lines, dots, mapStyle}) => {
  const drawn = useRef<Drawing>({lines: [], mapStyle});
  const drawnDots = useRef<typeof dots>([]);

  // Sent at once, so that the worker has the lines before the map's next frame.
  useLayoutEffect(() => {
    const draw = (): void => {
      const drawing = {lines: lines.latest(), mapStyle};
      const changes = lineChanges(drawn.current, drawing);
      drawn.current = drawing;
      if (changes.add.length + changes.remove.length === 0) return;
      markBusy(map);
      map.getSource<GeoJSONSource>('lines')?.updateData(changes);
    };
    draw();
    return lines.subscribe(draw);
  }, [map, lines, mapStyle]);

  useEffect(() => {
    if (dots.length + drawnDots.current.length === 0) return;
    drawnDots.current = dots;
    map.getSource<GeoJSONSource>('dots')?.setData({
      type: 'FeatureCollection',
      features: dots.map(({position: {lat, lng}, fill, rim}) =>
        ({type: 'Feature', properties: {fill, rim}, geometry: {type: 'Point', coordinates: [lng, lat]}})),
    });
  }, [map, dots]);

  return null;
};
