/** What `scripts/buildMapFiles.ts` writes into the web app's public folder, and the map reads. */
export const MAP_FILES = {
  folder: 'map',
  worker: 'maplibre-gl-worker.mjs',
  worldTiles: 'world/{z}/{x}/{y}.pbf',
  worldMaxZoom: 5,
  /** Smaller towns are named only by a street basemap. */
  leastPopulation: 15_000,
};
