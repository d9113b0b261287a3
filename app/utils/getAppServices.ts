import {createAppServices, type AppServices} from '@/utils/createAppServices';

let services: AppServices | undefined;

/** The one set of services, shared by the screens and the background location task. Await `ready` before use. */
export const getAppServices = (): AppServices => services ??= createAppServices();
