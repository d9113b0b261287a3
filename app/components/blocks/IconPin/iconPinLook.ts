import type {IconName} from '@/components/blocks/Icon/Icon';

export type IconPinProps = {icon: IconName; color: string};

export const DISC = 'size-32 items-center justify-center rounded-full border-2 border-white';
export const ICON_SIZE = 18;
/** Small enough to stay inside the marker, which Android crops to. */
export const SHADOW = '0 1px 3px #00000059';
