import Constants from 'expo-constants';

/** The address may be given with or without `/api`. */
export const readServerUrl = (): string => String(Constants.expoConfig?.extra?.apiUrl).trim().replace(/(\/api)?\/*$/, '');
