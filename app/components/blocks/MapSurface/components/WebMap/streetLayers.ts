import {type Flavor, layers, namedFlavor} from '@protomaps/basemaps';
import type {LayerSpecification, SymbolLayerSpecification} from 'maplibre-gl';
import type {MapColors} from '../../utils/mapColors';
import {MAP_FILES} from './mapFiles';
import {LABEL_FONT} from './worldLayers';

/** An extract's tiles cover whole countries when zoomed out; there the bundled world is the more even picture. */
const STREETS_FROM = 8;
const LABEL_PX = 10.5;

const LEFT_OUT = new Set(['background', 'landcover', 'pois', 'roads_oneway', 'roads_shields', 'address_label', 'places_country', 'places_region']);

/** The first pattern that matches one of the basemap's colour names picks ours for it. */
const TONES: [RegExp, keyof MapColors][] = [
  [/halo$/, 'land'],
  [/label/, 'label'],
  [/casing/, 'roadEdge'],
  [/highway/, 'highway'],
  [/other|minor|link|major|pier|runway/, 'road'],
  [/park|wood|scrub|zoo/, 'green'],
  [/water/, 'water'],
  [/buildings/, 'building'],
  [/railway|boundaries/, 'border'],
];

const flavorOf = (colors: MapColors): Flavor => Object.fromEntries(Object.entries(namedFlavor('light')).map(([name, value]) =>
  [name, typeof value === 'string' ? colors[TONES.find(([pattern]) => pattern.test(name))?.[1] ?? 'land'] : value])) as unknown as Flavor;

/** Plain local names in the browser's font, with no icons: no fonts or sprites are fetched. */
function plainLabel({layout = {}, ...layer}: SymbolLayerSpecification): SymbolLayerSpecification {
  const text = Object.fromEntries(Object.entries(layout).filter(([key]) => !key.startsWith('icon-')));
  const label: SymbolLayerSpecification = {
    ...layer,
    layout: {...text, 'text-field': ['get', 'name'], 'text-font': LABEL_FONT, 'text-size': LABEL_PX},
  };
  if (layer.id !== 'places_locality') return label;
  return {...label, filter: ['all', ['==', ['get', 'kind'], 'locality'], ['<', ['coalesce', ['get', 'population'], 0], MAP_FILES.leastPopulation]]};
}

export const streetLayers = (colors: MapColors): LayerSpecification[] =>
  (layers('streets', flavorOf(colors), {lang: 'en'}) as LayerSpecification[])
    .filter(({id}) => !LEFT_OUT.has(id))
    .map((layer) => ({...(layer.type === 'symbol' ? plainLabel(layer) : layer), minzoom: Math.max(STREETS_FROM, layer.minzoom ?? 0)}));
