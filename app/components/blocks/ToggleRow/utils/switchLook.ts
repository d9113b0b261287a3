export const SWITCH_LOOK = {};
