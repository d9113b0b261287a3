import {worldWidthPx} from '@journal/core/geo/mercator';
import {EARTH_RADIUS_M} from '@journal/core/geo/metresBetween';
import {METRES_PER, METRES_PER_FOOT, withThousands} from '@journal/core/format/formatDistance';
import type {Units} from '@journal/core/members/memberSchemas';
import type {Camera} from '../types/MapSurfaceProps';

const MAX_WIDTH = 90;
const MAX_LAT = 85;
const SHORT_UNITS = {km: {name: 'm', metres: 1}, mi: {name: 'ft', metres: METRES_PER_FOOT}};

/** The longest round distance (1, 2 or 5 and zeros) that fits the scale bar. */
export function scaleOf({lat, zoom}: Camera, units: Units): {label: string; width: number} {
  const parallelM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(Math.min(MAX_LAT, Math.abs(lat)) * Math.PI / 180);
  const roomM = MAX_WIDTH * parallelM / worldWidthPx(zoom);
  const unit = roomM < METRES_PER[units] ? SHORT_UNITS[units] : {name: units, metres: METRES_PER[units]};
  const room = roomM / unit.metres;
  const magnitude = 10 ** Math.floor(Math.log10(room));
  const length = magnitude * ([5, 2].find((step) => step * magnitude <= room) ?? 1);
  return {label: `${withThousands(length)} ${unit.name}`, width: Math.round(MAX_WIDTH * length / room)};
}
