import type {FC} from 'react';
import {CENTRE_RADIUS, type DialProps, EDGE, RADIUS, RING_WIDTH, SIZE, TURN} from './dialLook';

/** Half the width of the blend at each edge, which a gradient would otherwise draw jagged. */
const SOFT_PX = 0.35;
const SOFT = SOFT_PX / TURN;
const INNER = RADIUS - RING_WIDTH / 2;
const OUTER = INNER + RING_WIDTH;

const band = (color: string, from: number, to: number): string => `${color} ${from + SOFT_PX}px ${to - SOFT_PX}px`;

/** One element, as a zoom mounts dozens of these at once. The disc is a layer over the arcs, with the ring left clear. */
export const Dial: FC<DialProps> = ({arcs, discColor, centreColor, text, textStyle: {color, fontSize}}) => {
  const centre = [band(centreColor, 0, CENTRE_RADIUS), band(discColor, CENTRE_RADIUS, INNER)];
  const disc = `radial-gradient(circle, ${centre}, ${band('#0000', INNER, OUTER)}, ${band(discColor, OUTER, SIZE)})`;
  const ring = arcs.map(({color: arcColor, start, share}) => share > 1 - SOFT
    ? `${arcColor} 0 1turn`
    : `#0000 ${start - SOFT}turn, ${arcColor} ${start + SOFT}turn ${start + share - SOFT}turn, #0000 ${start + share + SOFT}turn`);
  const style = {width: SIZE, height: SIZE, background: `${disc}, conic-gradient(${ring}) ${discColor}`, boxShadow: EDGE, color, fontSize};
  return <span className="grid place-items-center rounded-full font-figure" style={style}>{text}</span>;
};
