/** On a phone, React Navigation reads the link that opened the app again for each area. */
export const LAUNCH_PATH: string | null = null;
