/** Whether `positionSchema` would pass, for loops that cannot afford to parse. */
export const isOnEarth = (lat: unknown, lng: unknown): boolean =>
  typeof lat === 'number' && typeof lng === 'number' && lat >= -90 && lat <= 90 && lng >= -180 && lng <= 180;
