import NetInfo from '@react-native-community/netinfo';

/** Sets what NetInfo reports to the running app, and to the next one. */
export function setAirplaneMode(isOn) {
  const state = { isConnected: !isOn, isInternetReachable: !isOn };
  NetInfo.addEventListener.mock.lastCall?.[0](state);
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener(state);
    return () => NetInfo.addEventListener.mockClear();
  });
}

beforeEach(() => setAirplaneMode(false));
