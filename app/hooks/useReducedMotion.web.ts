const isReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;

/** What Reanimated's own hook reads. Its hundreds of modules would otherwise run before the first map. */
export const useReducedMotion = (): boolean => isReduced;
