import {createDataServices, type DataServices} from '@/utils/createDataServices';
import {thisDevice} from '@/utils/device/thisDevice';

export type AppServices = DataServices;

export function createAppServices(): AppServices {
  const data = createDataServices(thisDevice());
  return {...data};
}
