import {signUp, type TestMember} from '@journal/server/testing/testApi';
import {TestDevice} from './TestDevice';

export const serverUrl = process.env.API_URL!;

const devices: TestDevice[] = [];

afterEach(() => devices.splice(0).forEach((device) => device.kill()));

/** A device that is signed in and has synced, as `member` or as a new one. */
export async function signedInDevice(member?: TestMember) {
  const signedIn = member ?? await signUp(serverUrl);
  const device = await new TestDevice(serverUrl).launch();
  devices.push(device);
  await device.services.membership.signIn(signedIn);
  await device.services.sync();
  return {device, member: signedIn, ...device.services};
}

export async function askServer({token}: TestMember, path: string) {
  return (await fetch(`${serverUrl}/api${path}`, {headers: {authorization: `Bearer ${token}`}})).json();
}

export const idsOnServer = async (member: TestMember) => (await askServer(member, '/routes?page=1')).items.map(({id}) => id).sort();

export const idsOf = (records: {id: string}[]) => records.map(({id}) => id).sort();

/** Answers the calls that match with this status and JSON, in place of the server, until the returned function is called. */
export function answerWith(device: TestDevice, matches: (call) => boolean, status: number, body: unknown, contentType = 'application/json') {
  const {transport} = device;
  device.transport = async (call) => matches(call) ? {status, text: JSON.stringify(body), contentType} : transport(call);
  return () => void (device.transport = transport);
}
