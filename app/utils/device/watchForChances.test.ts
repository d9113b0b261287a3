import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {phone} from '@/testing/phone';
import {watchForChances} from './watchForChances';

test('it polls only our server, and calls back when the network returns or the app comes to the front', () => {
  const listen = jest.spyOn(AppState, 'addEventListener').mockReturnValue({remove: () => {}});
  const onChance = jest.fn();
  watchForChances('http://server.test/api/health', onChance);
  expect(NetInfo.configure).toHaveBeenCalledWith(expect.objectContaining({reachabilityUrl: 'http://server.test/api/health'}));
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(NetInfo.addEventListener.mock.invocationCallOrder[0]);

  const onAppState = listen.mock.lastCall[1];
  phone.setOnline(false);
  onAppState('background');
  expect(onChance).not.toHaveBeenCalled();
  phone.setOnline(true);
  onAppState('active');
  expect(onChance).toHaveBeenCalledTimes(2);
});
