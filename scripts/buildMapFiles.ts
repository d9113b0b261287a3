// Fills app/public/map with MapLibre's worker and the bundled world, cut into tiles so that a map fetches only what it shows.
import {GeoJSONVT} from '@maplibre/geojson-vt';
import {fromGeojsonVt} from '@maplibre/vt-pbf';
import {cpSync, existsSync, mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {MAP_FILES} from '@/components/blocks/MapSurface/components/WebMap/mapFiles';
import {fingerprintOf} from './fingerprintOf';
import {outlines, towns} from './mapFiles/worldFeatures';

const EXTENT = 8192;
const SOURCES = [
  './buildMapFiles.ts', './mapFiles/worldFeatures.ts', './mapFiles/unwrapPolygon.ts', './cities/readTowns.ts',
  '../app/components/blocks/MapSurface/components/WebMap/mapFiles.ts', '../package-lock.json',
];

const folder = fileURLToPath(new URL(`../app/public/${MAP_FILES.folder}`, import.meta.url));

function writeWorld(): void {
  const {worldMaxZoom, worldTiles, leastPopulation} = MAP_FILES;
  const options = {maxZoom: worldMaxZoom, extent: EXTENT, buffer: 128};
  const shapes = Object.entries(outlines()).map(([name, features]) => [name, new GeoJSONVT(features, options)] as const);
  const allTowns = towns(leastPopulation);

  for (let z = 0; z <= worldMaxZoom; z++) {
    const named = allTowns.filter((town) => z === worldMaxZoom || town.properties!.minZoom <= z);
    const layers = [...shapes, ['towns', new GeoJSONVT({type: 'FeatureCollection', features: named}, options)] as const];
    for (let cell = 0; cell < 4 ** z; cell++) {
      const [x, y] = [cell % 2 ** z, Math.floor(cell / 2 ** z)];
      const tile = Object.fromEntries(layers.map(([name, index]) => [name, index.getTile(z, x, y) ?? {features: []}]));
      const file = join(folder, worldTiles.replace('{z}/{x}/{y}', `${z}/${x}/${y}`));
      mkdirSync(dirname(file), {recursive: true});
      writeFileSync(file, fromGeojsonVt(tile, {version: 2, extent: EXTENT}));
    }
  }
}

const stamp = join(folder, `.built-${fingerprintOf(SOURCES)}`);

if (!existsSync(stamp)) {
  rmSync(folder, {recursive: true, force: true});
  writeWorld();
  cpSync(fileURLToPath(import.meta.resolve(`maplibre-gl/dist/${MAP_FILES.worker}`)), join(folder, MAP_FILES.worker));
  writeFileSync(stamp, '');
}
