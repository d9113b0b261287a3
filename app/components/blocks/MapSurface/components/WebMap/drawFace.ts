import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type {MapStyle} from '@journal/core/members/memberSchemas';
import {CENTRE_RADIUS, type Dial, dialOf, EDGE, RADIUS, RING_WIDTH, SIZE, TURN} from '@/components/blocks/ClusterPin/dialLook';
import {DISC, ICON_SIZE, type IconFace, SHADOW} from '@/components/blocks/IconPin/iconPinLook';
import type {MapMarker} from '../../types/MapMarker';

/** Half the width of the blend at each edge, which a gradient would otherwise draw jagged. */
const SOFT_PX = 0.35;
const SOFT = SOFT_PX / TURN;
const INNER = RADIUS - RING_WIDTH / 2;
const OUTER = INNER + RING_WIDTH;

const band = (color: string, from: number, to: number): string => `${color} ${from + SOFT_PX}px ${to - SOFT_PX}px`;

function span(className: string, text: string, style: Partial<CSSStyleDeclaration>): HTMLElement {
  const element = Object.assign(document.createElement('span'), {className, textContent: text, ariaHidden: 'true'});
  Object.assign(element.style, style);
  return element;
}

/** The disc is a layer over the arcs, with the ring left clear. */
function drawDial({arcs, discColor, centreColor, text, textStyle: {color, fontSize}}: Dial): HTMLElement {
  const centre = [band(centreColor, 0, CENTRE_RADIUS), band(discColor, CENTRE_RADIUS, INNER)];
  const disc = `radial-gradient(circle, ${centre}, ${band('#0000', INNER, OUTER)}, ${band(discColor, OUTER, SIZE)})`;
  const ring = arcs.map(({color: arcColor, start, share}) => share > 1 - SOFT
    ? `${arcColor} 0 1turn`
    : `#0000 ${start - SOFT}turn, ${arcColor} ${start + SOFT}turn ${start + share - SOFT}turn, #0000 ${start + share + SOFT}turn`);
  return span('grid place-items-center rounded-full font-figure', text, {
    width: `${SIZE}px`,
    height: `${SIZE}px`,
    backgroundColor: discColor,
    backgroundImage: `${disc}, conic-gradient(${ring})`,
    boxShadow: EDGE,
    color,
    fontSize: `${fontSize}px`,
  });
}

/** `Root` loads the font. */
const drawIcon = ({icon, color}: IconFace): HTMLElement =>
  span(`box-border flex text-white ${DISC}`, String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[icon])), {
    backgroundColor: color,
    boxShadow: SHADOW,
    fontFamily: MaterialCommunityIcons.getFontFamily(),
    fontSize: `${ICON_SIZE}px`,
  });

const MOST_KEPT = 1000;
const drawn = new Map<string, HTMLElement>();

/** What `MarkerFace` draws, as one element. Most pins look like another, and a copy is far quicker than parsing its styles again. */
export function drawFace(face: MapMarker['face'], mapStyle: MapStyle): Node {
  const key = mapStyle + JSON.stringify(face);
  if (drawn.size > MOST_KEPT) drawn.clear();
  if (!drawn.has(key)) drawn.set(key, 'icon' in face ? drawIcon(face) : drawDial(dialOf(face, mapStyle)));
  return drawn.get(key)!.cloneNode(true);
}
