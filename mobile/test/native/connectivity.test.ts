import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createConnectivityWatcher } from '../../src/native/connectivity.ts';

beforeEach(() => jest.clearAllMocks());

function startWatching() {
  const listener = jest.fn();
  const stopWatching = createConnectivityWatcher('https://aste.test')(listener);
  return { listener, stopWatching, configuration: NetInfo.configure.mock.lastCall[0] };
}

test.each([
  ['a working connection is online', { isConnected: true, isInternetReachable: true }, [true]],
  ['airplane mode is offline', { isConnected: false, isInternetReachable: null }, [false]],
  ['Wi-Fi without internet access is offline', { isConnected: true, isInternetReachable: false }, [false]],
  ['a pending probe reports nothing', { isConnected: true, isInternetReachable: null }, []],
])('%s', (_name, state, expectedReports) => {
  const { listener } = startWatching();

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener.mock.calls.flat()).toEqual(expectedReports);
});

test('the probe goes to our own server', () => {
  expect(startWatching().configuration.reachabilityUrl).toBe('https://aste.test/healthz');
});

test('a server error does not count as offline', async () => {
  expect(await startWatching().configuration.reachabilityTest({ ok: false, status: 503 })).toBe(true);
});

test('returning to the foreground reads the connection again', () => {
  startWatching();

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('stopping removes both subscriptions', () => {
  startWatching().stopWatching();

  expect(NetInfo.addEventListener.mock.results[0].value).toHaveBeenCalled();
  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
});
