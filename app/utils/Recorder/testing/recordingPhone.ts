import {signUp} from '@journal/server/testing/testApi';
import {phone} from '@/testing/phone';
import {phoneLocation} from '@/testing/phoneLocation';
import {type AppServices, createAppServices} from '@/utils/createAppServices';

export const SERVER = process.env.API_URL!;

/** The services of the running app, with no screen mounted. */
export const app = {} as AppServices;

afterEach(() => app.stop?.());

export const session = () => app.store.get(app.recorder.sessionAtom);
export const entries = () => app.history.view.entries;

/** Kills the app, and starts it as the system does for a background task. */
export async function launchHeadless() {
  app.stop?.();
  phone.database.kill();
  await Object.assign(app, createAppServices()).ready;
}

/** Kills the app and its location updates, and opens it as the member does. */
export async function reopen() {
  if (phoneLocation.task) phoneLocation.task.isDelivering = false;
  await launchHeadless();
  app.start();
  await app.recorder.keepAlive();
  await app.recordingFeed.align();
}

export async function signInNewMember() {
  const member = await signUp(SERVER);
  await signIn(member);
  return member;
}

export async function signIn(member) {
  await app.membership.signIn(member);
  await app.recorder.followMember();
}

export async function start(type) {
  await app.recorder.start(type);
  await app.recordingFeed.align();
}

/** Saves the session, and returns the entry as the server has it. */
export async function saveAndFetch(member) {
  const id = await app.recorder.save();
  await app.sync();
  return (await fetch(`${SERVER}/api/entries/${id}`, {headers: {authorization: `Bearer ${member.token}`}})).json();
}
