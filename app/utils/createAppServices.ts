import {createDataServices, type DataServices} from '@/utils/createDataServices';
import {createRecordingServices, type RecordingServices} from '@/utils/createRecordingServices';
import {thisDevice} from '@/utils/device/thisDevice';
import {Doorway} from '@/utils/Doorway/Doorway';
import {locationDevice} from '@/utils/Locator/locationDevice';
import {localNotifier} from '@/utils/Notifier/localNotifier';

export type AppServices = DataServices & RecordingServices & {doorway: Doorway};

export function createAppServices(): AppServices {
  const device = thisDevice();
  const data = createDataServices(device);
  const recording = createRecordingServices(data, {locationDevice, notifier: localNotifier, newId: device.newId});
  return {...data, ...recording, doorway: new Doorway({...data, ...recording})};
}
