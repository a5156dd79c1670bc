import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app.tsx';

let server;

beforeAll(async () => {
  server = await globalThis.testHost.startServer();
});

function getSheet() {
  return screen.container.queryAll(({ props }) => props.stackPresentation === 'modal').at(-1);
}

test('a swipe down asks before it discards a typed message', async () => {
  await renderApp(server, { location: '/contact' });
  await fireEvent.changeText(await screen.findByLabelText('Message'), 'Is the apartment occupied?');
  expect(getSheet()).toHaveProp('preventNativeDismiss', true);

  await fireEvent(getSheet(), 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('the sign-in form, which has no such question, cannot be swiped away', async () => {
  await renderApp(server, { location: '/sign-in' });
  await screen.findByLabelText('E-mail');

  expect(getSheet()).toHaveProp('gestureEnabled', false);
});
