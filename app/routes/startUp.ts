import {getAppServices} from '@/utils/getAppServices';

/** A phone can start the app for its location task alone, and then no screen asks for the services. */
export const startUp = (): void => void getAppServices();
