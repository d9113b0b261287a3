import {type Palette, PALETTES} from '@/utils/palette';
import {useIsDark} from './useIsDark';

/** For what takes no class name: icons, SVG and navigation. */
export const usePalette = (): Palette => PALETTES[useIsDark() ? 'dark' : 'light'];
