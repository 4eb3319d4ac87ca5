import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { watchConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: async () => ({ isConnected: true, isInternetReachable: false }),
  refresh: jest.fn(async () => ({})),
  addEventListener: jest.fn(),
}));

test('it asks no third party, and goes by the link alone', async () => {
  const connectivity = await watchConnectivity();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(connectivity.online).toBe(true);

  const listener = jest.fn();
  connectivity.onChange(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });
  expect(listener).toHaveBeenCalledWith(false);
});

test('returning to the app refreshes the state first', async () => {
  const watch = jest.spyOn(AppState, 'addEventListener');
  const connectivity = await watchConnectivity();
  await new Promise((resolve) => {
    connectivity.onReturnToApp(resolve);
    for (const state of ['background', 'active']) watch.mock.lastCall[1](state);
  });
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
