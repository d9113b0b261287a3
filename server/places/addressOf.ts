import type {Position} from '@journal/core/geo/position';
import {bundledCities} from './bundledCities';

/** Further from a city than this, its name would mislead. */
const NEAR_M = 100_000;

/** "Perth, Western Australia, Australia", "Near Perth, ...", or the coordinates. */
export function addressOf(position: Position): string {
  const {city, outsideM} = bundledCities().around(position);
  if (outsideM > NEAR_M) return `${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}`;
  return `${outsideM > 0 ? 'Near ' : ''}${city.name}, ${city.address}`;
}
