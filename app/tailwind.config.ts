import type {Config} from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import {type Palette, PALETTES} from './utils/palette';

const variablesOf = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));

export default {
  theme: {extend: {colors: Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`]))}},
  plugins: [
    plugin(({addBase}) => addBase({
      ':root': variablesOf(PALETTES.light),
      '@media (prefers-color-scheme: dark)': {':root': variablesOf(PALETTES.dark)},
    })),
  ],
} satisfies Config;
