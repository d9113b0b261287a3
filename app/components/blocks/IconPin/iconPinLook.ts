import type {IconName} from '@/components/blocks/Icon/Icon';

/** A white icon on a coloured disc. */
export type IconFace = {icon: IconName; color: string};

/** No kind of route uses it, so that a tag or a favourite stands out from the lines under it. */
export const SLATE = '#3f4756';
export const DISC = 'size-32 items-center justify-center rounded-full border-2 border-white';
export const ICON_SIZE = 18;
/** Small enough to stay inside the marker, which Android crops to. */
export const SHADOW = '0 1px 3px #00000059';
