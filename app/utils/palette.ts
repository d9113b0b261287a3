const light = {
  page: '#f8f8f8',
  card: '#ffffff',
  well: '#e5e5e5',
  line: '#e0e0e0',
  ink: '#222222',
  muted: '#5f5f5f',
  accent: '#e7000b',
  link: '#d4000a',
  white: '#ffffff',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#262626',
  card: '#171717',
  well: '#262626',
  line: '#383838',
  ink: '#f5f5f5',
  muted: '#a8a8a8',
  link: '#ff6b70',
};

export const PALETTES = {light, dark};
