import {signUp} from '@journal/server/testing/testApi';
import {act, configure, fireEvent, render, screen} from '@testing-library/react-native';
import {Root} from '@/routes/Root';
import {createAppServices} from '@/utils/createAppServices';

configure({asyncUtilTimeout: 20_000});

export const SERVER_URL = process.env.API_URL;

let running;

/** Ends the app as the system would; what the phone has stored stays. */
export function killApp() {
  running?.view.unmount();
  running?.services.stop();
  running = undefined;
}
afterEach(killApp);

/** Starts the whole app on what the phone holds. A second call is a relaunch. */
export async function launchApp(services = createAppServices()) {
  killApp();
  running = {services, view: render(<Root services={services} />)};
  await act(() => services.ready);
  return services;
}

/** Starts the app signed in, with the history loaded. */
export async function launchAs(member) {
  const services = createAppServices();
  await services.ready;
  await services.membership.signIn({email: member.email, password: member.password});
  await services.sync();
  return launchApp(services);
}

/** Starts the app at its tabs, as a new member unless one is given. */
export async function launchSignedIn(member?) {
  member ??= await signUp(SERVER_URL);
  const services = await launchAs(member);
  await screen.findByLabelText('Journal');
  return {member, services};
}

/** Presses a control by its spoken label, or failing that its text. */
export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

export const openTab = async (name) => {
  const tab = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(tab));
};

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

// Testing Library does not know Android's switch by its role.
const findSwitch = async (label) => (await screen.findAllByLabelText(label)).find(({props}) => props.accessibilityRole === 'switch');

export async function isSwitchedOn(label) {
  const {props} = await findSwitch(label);
  return props.on ?? props.value;
}

export async function toggle(label, isOn) {
  const control = await findSwitch(label);
  await act(async () => fireEvent(control, 'valueChange', isOn));
}
