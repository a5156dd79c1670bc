import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

beforeEach(() => void Linking.addEventListener.mockClear());

/** Passes a link to the running app, as the system does. */
export async function openAppLink(path) {
  for (const [, listener] of Linking.addEventListener.mock.calls) {
    await act(() => listener({ url: `https://aste.test${path}` }));
  }
}
