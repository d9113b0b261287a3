import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type {FC} from 'react';
import {DISC, ICON_SIZE, type IconPinProps, SHADOW} from './iconPinLook';

/** One element, as a zoom mounts dozens of these at once. `Root` loads the font. */
export const IconPin: FC<IconPinProps> = ({icon, color}) => (
  <span
    aria-hidden
    className={`box-border flex text-white ${DISC}`}
    style={{backgroundColor: color, boxShadow: SHADOW, font: `${ICON_SIZE}px ${MaterialCommunityIcons.getFontFamily()}`}}
  >
    {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[icon]))}
  </span>
);
