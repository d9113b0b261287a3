import {createDataServices, type DataServices} from '@/utils/createDataServices';
import {createRecordingServices, type RecordingServices} from '@/utils/createRecordingServices';
import {thisDevice} from '@/utils/device/thisDevice';
import {locationDevice} from '@/utils/Locator/locationDevice';
import {localNotifier} from '@/utils/Notifier/localNotifier';

export type AppServices = DataServices & RecordingServices;

export function createAppServices(): AppServices {
  const device = thisDevice();
  const data = createDataServices(device);
  return {...data, ...createRecordingServices(data, {locationDevice, notifier: localNotifier, newId: device.newId})};
}
