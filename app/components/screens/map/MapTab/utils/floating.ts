/** For what floats over the map. The hairline is its only edge on the night map, where a shadow does not show. */
export const FLOATING = 'border border-line bg-card shadow-card';
