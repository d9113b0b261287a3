import type {MapStyle} from '@journal/core/members/memberSchemas';

const standard = {
  land: '#f4f2ed',
  water: '#b7d9ea',
  green: '#dbe9d1',
  building: '#e6e2da',
  road: '#ffffff',
  roadEdge: '#e0dcd3',
  highway: '#fdf6e0',
  border: '#c2bbb0',
  grid: '#e4e0d7',
  label: '#5f5f5f',
  ink: '#222222',
  /** The ground of a cluster, and the rim of every other mark. */
  pin: '#ffffff',
  saved: '#525a66',
  own: '#0a7aff',
};

export type MapColors = typeof standard;

/** Both grounds are muted, so that routes carry the colour. They follow the map's style, not the system's scheme. */
export const MAP_COLORS: Record<MapStyle, MapColors> = {
  standard,
  night: {
    land: '#0d0f14',
    water: '#0c2135',
    green: '#0e1a17',
    building: '#161920',
    road: '#272c37',
    roadEdge: '#0d0f14',
    highway: '#39404e',
    border: '#434b5b',
    grid: '#1b1f28',
    label: '#9aa3b2',
    ink: '#ffffff',
    pin: '#14171e',
    saved: '#d5dae3',
    own: '#3d9bff',
  },
};
