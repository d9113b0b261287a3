import {toScreen, type Viewport} from '@journal/core/geo/mercator';
import type {Position} from '@journal/core/geo/position';

export function placeElement(element: HTMLElement, position: Position, view: Viewport): void {
  const {x, y} = toScreen(position, view);
  element.style.translate = `${x}px ${y}px`;
}
