export const LONG_PRESS_MS = 500;

/** A pointer that travels further than this is dragging. */
export const PRESS_SLOP = 6;
