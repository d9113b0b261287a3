import {useColorScheme} from 'react-native';
import {type Palette, PALETTES} from '@/utils/palette';

/** For what takes no class name: icons, SVG and navigation. */
export const usePalette = (): Palette => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
