import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ModalScreen } from '../src/ui/modal-screen.tsx';
import { PageScreen } from '../src/ui/page-screen.tsx';

jest.mock('expo-router', () => ({ useRouter: jest.fn(), useIsFocused: () => true }));

const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const BANNER_HEIGHT = 90;
const KEYBOARD_HEIGHT = 300;

function showKeyboard() {
  const endCoordinates = { screenY: WINDOW_FRAME.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  const eventName = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
  return act(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

test.each([
  ['a page', PageScreen],
  ['a modal route', ModalScreen],
])('under the offline banner, %s makes room for the whole keyboard', async (_name, Frame) => {
  await render(
    <SafeAreaProvider initialMetrics={{ frame: WINDOW_FRAME, insets: INSETS }}>
      <Frame title="Title" />
    </SafeAreaProvider>,
  );
  const [frameView, avoidingView] = screen.container.queryAll(({ props }) => props.onLayout !== undefined);
  const layout = { ...WINDOW_FRAME, height: WINDOW_FRAME.height - BANNER_HEIGHT };
  for (const view of [frameView, avoidingView]) {
    await fireEvent(view, 'layout', { nativeEvent: { layout }, persist: jest.fn() });
  }

  await showKeyboard();

  expect(avoidingView).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});
