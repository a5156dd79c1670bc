import { setImmediate } from 'node:timers/promises';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { keepSplashUntilFontsLoad } from '../../src/native/splash.ts';

jest.mock('expo-font', () => ({ loadAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('the splash stays while the fonts load', async () => {
  loadAsync.mockReturnValue(new Promise(() => {}));

  void keepSplashUntilFontsLoad({});
  await setImmediate();

  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
});

test('the splash hides once the fonts have loaded', async () => {
  loadAsync.mockResolvedValue();

  await keepSplashUntilFontsLoad({});

  expect(hide).toHaveBeenCalled();
});

test('the splash hides when a font fails to load', async () => {
  loadAsync.mockRejectedValue(new Error('Font file is empty'));

  await keepSplashUntilFontsLoad({});

  expect(hide).toHaveBeenCalled();
});
