import {atom} from 'jotai/vanilla';
import type {DataServices} from '@/utils/createDataServices';
import {Locator} from '@/utils/Locator/Locator';
import type {LocationDevice} from '@/utils/Locator/types/LocationDevice';
import type {Notifier} from '@/utils/Notifier/Notifier';
import {Recorder} from '@/utils/Recorder/Recorder';
import {remindWhileRecording} from '@/utils/Recorder/utils/remindWhileRecording';
import {readTagPhotoUrls} from '@/utils/Recorder/utils/sessionQueries';
import {RecordingFeed} from '@/utils/RecordingFeed/RecordingFeed';

export type RecordingServices = {
  recorder: Recorder;
  recordingFeed: RecordingFeed;
  locator: Locator;
  notifier: Notifier;
  /** The data services are ready, and the member's open session is known. */
  ready: Promise<void>;
};

type RecordingDevice = {locationDevice: LocationDevice; notifier: Notifier; newId: () => string};

export function createRecordingServices(data: DataServices, {locationDevice, notifier, newId}: RecordingDevice): RecordingServices {
  const {store, db, logbook, photos, membership: {memberIdAtom, accountAtom}} = data;
  const recorder = new Recorder({store, db, logbook, memberIdAtom, newId});
  const ready = data.ready.then(() => recorder.followMember());
  store.sub(memberIdAtom, () => void recorder.followMember());
  photos.addHolder(() => readTagPhotoUrls(db));
  remindWhileRecording(store, recorder.sessionAtom, atom((get) => get(accountAtom)?.recordingReminder ?? false), notifier);
  const recordingFeed = new RecordingFeed(store, recorder, locationDevice, ready);
  return {recorder, recordingFeed, locator: new Locator(store, locationDevice), notifier, ready};
}
