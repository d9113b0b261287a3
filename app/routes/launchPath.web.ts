export const LAUNCH_PATH: string | null = location.pathname + location.search;
