import {latToY, MAX_ZOOM, yToLat} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';
import {addProtocol, LngLat, MapLibreMap, prewarm, setWorkerUrl} from 'maplibre-gl';
import {Protocol} from 'pmtiles';
import type {Camera} from '../../types/MapSurfaceProps';
import {clampZoom} from '../../utils/ViewFeed';
import {MAP_FILES} from './mapFiles';

/** MapLibre's world is 512 wide at zoom 0, and ours 256. */
const ZOOM_GAP = 1;
const FOLDER = `${location.origin}/${MAP_FILES.folder}`;
/** Enough for the widest glow. MapLibre's own 128 px puts most lines in several tiles, and draws them in each. */
const LINE_OVERLAP_PX = 16;
const NOTHING = {type: 'FeatureCollection' as const, features: []};

export function startMapLibre(): void {
  setWorkerUrl(`${FOLDER}/${MAP_FILES.worker}`);
  // Keeps the worker between maps, so that a later one opens at once, and offline.
  prewarm();
  addProtocol('pmtiles', new Protocol().tile);
}

export const positionOf = (lngLat: LngLat): Position => ({lat: lngLat.lat, lng: lngLat.wrap().lng});

export const cameraOf = (map: MapLibreMap): Camera => ({...positionOf(map.getCenter()), zoom: map.getZoom() + ZOOM_GAP});

export const toMapLibre = ({lat, lng, zoom}: Camera): {center: Position; zoom: number} => ({center: {lat, lng}, zoom: zoom - ZOOM_GAP});

export function createMap(container: HTMLElement, camera: Camera, {label, isStill}: {label: string; isStill: boolean}): MapLibreMap {
  const map = new MapLibreMap({
    container,
    ...toMapLibre(camera),
    minZoom: -ZOOM_GAP,
    maxZoom: MAX_ZOOM - ZOOM_GAP,
    // By default the world must fill the map's height, and an upright phone could never show all of it.
    transformConstrain: ({lat, lng}, zoom) => ({center: new LngLat(lng, yToLat(latToY(lat))), zoom: clampZoom(zoom + ZOOM_GAP) - ZOOM_GAP}),
    interactive: !isStill,
    dragRotate: false,
    touchPitch: false,
    boxZoom: false,
    attributionControl: false,
    trackResize: false,
    validateStyle: false,
    locale: {'Map.Title': label},
    style: {
      version: 8,
      // A transition keeps the map redrawing for 300 ms after its layers are set, with nothing to show for it.
      transition: {duration: 0, delay: 0},
      layers: [],
      sources: {
        world: {type: 'vector', tiles: [`${FOLDER}/${MAP_FILES.worldTiles}`], maxzoom: MAP_FILES.worldMaxZoom},
        lines: {type: 'geojson', data: NOTHING, promoteId: 'id', buffer: LINE_OVERLAP_PX},
        dots: {type: 'geojson', data: NOTHING},
      },
    },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}
