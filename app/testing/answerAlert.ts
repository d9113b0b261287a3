import {act, waitFor} from '@testing-library/react-native';
import {Alert} from 'react-native';

const alerts = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
afterEach(() => alerts.mockClear());

/** Waits for the system alert, presses one of its buttons, and returns what it said. */
export async function answerAlert(buttonText) {
  await waitFor(() => expect(alerts).toHaveBeenCalled());
  const [title, message, buttons] = alerts.mock.lastCall;
  alerts.mockClear();
  await act(async () => buttons.find((button) => button.text === buttonText).onPress());
  return {title, message};
}
