import type {MapStyle} from '@journal/core/members/memberSchemas';
import type {LayerSpecification, LineLayerSpecification} from 'maplibre-gl';
import {DOT_RADIUS, DOT_RIM} from '../../types/MapDot';
import {DASH} from '../../utils/lookOfLine';

/** On a thin line a mitred join looks like a round one, and takes half the drawing. */
const LINE = {type: 'line', source: 'lines', layout: {'line-cap': 'round', 'line-join': 'miter', 'line-sort-key': ['get', 'rank']}} satisfies
  Partial<LineLayerSpecification>;

const MAIN: LineLayerSpecification['paint'] = {'line-color': ['get', 'color'], 'line-width': ['get', 'width']};

/** Softer than a phone's. The layer fades as a whole, so a street walked a hundred times does not glow solid. */
const GLOW: LineLayerSpecification['paint'] = {
  'line-width': ['*', 1.5, ['get', 'underWidth']],
  'line-blur': ['get', 'underWidth'],
  'line-layer-opacity': 0.45,
};

/** Each line carries its own look, so these only say what lies over what. */
export const routeLayers = (mapStyle: MapStyle): LayerSpecification[] => [
  {...LINE, id: 'lines-dimmed', filter: ['all', ['==', ['get', 'rank'], 0], ['!', ['get', 'isDashed']]], paint: MAIN},
  {
    ...LINE,
    id: 'lines-dashed',
    filter: ['get', 'isDashed'],
    layout: {...LINE.layout, 'line-cap': 'butt'},
    paint: {...MAIN, 'line-dasharray': DASH},
  },
  {
    ...LINE,
    id: 'lines-under',
    filter: ['has', 'underColor'],
    layout: {...LINE.layout, 'line-join': 'round'},
    paint: {'line-color': ['get', 'underColor'], 'line-width': ['get', 'underWidth'], ...(mapStyle === 'night' && GLOW)},
  },
  {...LINE, id: 'lines-main', filter: ['all', ['>', ['get', 'rank'], 0], ['!', ['get', 'isDashed']]], paint: MAIN},
  {
    id: 'dots',
    type: 'circle',
    source: 'dots',
    paint: {'circle-color': ['get', 'fill'], 'circle-radius': DOT_RADIUS, 'circle-stroke-color': ['get', 'rim'], 'circle-stroke-width': DOT_RIM},
  },
];
