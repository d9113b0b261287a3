import type {Units} from '../members/memberSchemas';

export const METRES_PER = {km: 1000, mi: 1609.344};
export const METRES_PER_FOOT = 0.3048;

export const withThousands = (value: number): string => String(value).replace(/\B(?=(\d{3})+$)/g, ',');

export function formatDistance(metres: number, units: Units): string {
  const long = metres / METRES_PER[units];
  if (units === 'km' && metres < 999.5) return `${Math.round(metres)} m`;
  if (units === 'mi' && long < 0.1) return `${Math.round(metres / METRES_PER_FOOT)} ft`;
  return `${long < 99.995 ? long.toFixed(2) : withThousands(Math.round(long))} ${units}`;
}
