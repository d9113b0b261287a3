import type {LayerSpecification} from 'maplibre-gl';
import type {MapColors} from '../../utils/mapColors';

/** The bundled coasts are right to a few kilometres. Between these zooms the paper covers them, before they can put a street in the sea. */
const COAST_SHARP = 7;
const COAST_GONE = 8.5;

export const LABEL_FONT = ['system-ui'];

export const gridImageOf = (colors: MapColors): string => `grid ${colors.grid}`;

/** From afar, land and sea. Close up, squared paper that moves with the map, so that a pan can be felt. */
export function worldLayers(colors: MapColors): LayerSpecification[] {
  const world = {source: 'world', maxzoom: COAST_GONE};
  return [
    {id: 'world-sea', type: 'background', maxzoom: COAST_GONE, paint: {'background-color': colors.water}},
    {...world, 'id': 'world-land', 'type': 'fill', 'source-layer': 'land', 'paint': {'fill-color': colors.land}},
    {...world, 'id': 'world-lakes', 'type': 'fill', 'source-layer': 'lakes', 'paint': {'fill-color': colors.water}},
    {...world, 'id': 'world-rivers', 'type': 'line', 'source-layer': 'rivers', 'minzoom': 3, 'paint': {'line-color': colors.water}},
    {...world, 'id': 'world-borders', 'type': 'line', 'source-layer': 'borders', 'paint': {'line-color': colors.border, 'line-width': 0.75}},
    {
      id: 'world-grid',
      type: 'background',
      minzoom: COAST_SHARP,
      paint: {'background-pattern': gridImageOf(colors), 'background-opacity': ['interpolate', ['linear'], ['zoom'], COAST_SHARP, 0, COAST_GONE, 1]},
    },
  ];
}

export const townLayer = (colors: MapColors): LayerSpecification => ({
  'id': 'world-towns',
  'type': 'symbol',
  'source': 'world',
  'source-layer': 'towns',
  'maxzoom': 12.5,
  'filter': ['>=', ['zoom'], ['get', 'minZoom']],
  'layout': {
    'text-field': ['get', 'name'],
    'text-font': LABEL_FONT,
    'text-size': ['interpolate', ['linear'], ['-', ['get', 'population']], -2_000_000, 14, -50_000, 11.5],
    'text-padding': 14,
    'symbol-sort-key': ['-', ['get', 'population']],
  },
  'paint': {'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.25},
});
