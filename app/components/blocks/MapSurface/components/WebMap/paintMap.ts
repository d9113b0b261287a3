import type {MapStyle} from '@journal/core/members/memberSchemas';
import type {MapLibreMap} from 'maplibre-gl';
import {MAP_COLORS, type MapColors} from '../../utils/mapColors';
import {routeLayers} from './routeLayers';
import {streetLayers} from './streetLayers';
import {gridImageOf, townLayer, worldLayers} from './worldLayers';

const GRID_PX = 64;

function gridSquare({land, grid}: MapColors): ImageData {
  const pen = new OffscreenCanvas(GRID_PX, GRID_PX).getContext('2d')!;
  pen.fillStyle = land;
  pen.fillRect(0, 0, GRID_PX, GRID_PX);
  pen.fillStyle = grid;
  pen.fillRect(GRID_PX / 2, 0, 1, GRID_PX);
  pen.fillRect(0, GRID_PX / 2, GRID_PX, 1);
  return pen.getImageData(0, 0, GRID_PX, GRID_PX);
}

export const creditsOf = ({hasStreets}: {hasStreets: boolean}): string =>
  hasStreets ? '© OpenStreetMap contributors · GeoNames' : 'Natural Earth · GeoNames';

/** Replaces the layers and keeps the sources, so that a change of style fetches nothing. */
export function paintMap(map: MapLibreMap, mapStyle: MapStyle, basemapUrl: string | undefined): void {
  const colors = MAP_COLORS[mapStyle];
  if (!map.hasImage(gridImageOf(colors))) map.addImage(gridImageOf(colors), gridSquare(colors));
  if (basemapUrl && !map.getSource('streets')) map.addSource('streets', {type: 'vector', url: `pmtiles://${new URL(basemapUrl, location.href)}`});
  // Seen only past the world's edges: more Arctic above, and more Antarctica below.
  map.once('render', () => map.getContainer().style.setProperty('background', `linear-gradient(${colors.water} 50%, ${colors.land} 50%)`));

  map.getLayersOrder().forEach((id) => map.removeLayer(id));
  [...worldLayers(colors), ...(basemapUrl ? streetLayers(colors) : []), townLayer(colors), ...routeLayers(mapStyle)]
    .forEach((layer) => map.addLayer(layer));
}
