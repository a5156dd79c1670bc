import { logIn } from '@aste/domain/api/auth';
import { buildPath } from '@aste/domain/api/contract';
import { listSessions } from '@aste/domain/api/sessions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { getItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { setAirplaneMode } from './support/airplane-mode.ts';
import { openAppLink } from './support/native-link.ts';
import { pressButton, pressControl } from './support/press-control.ts';
import { renderApp, storeSession } from './support/render-app.tsx';
import { submitCredentials } from './support/submit-credentials.ts';
import { createUnreliableNetwork } from './support/unreliable-network.ts';

const FIREFOX = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';
const ANDROID_APP = 'okhttp/4.12.0';

let server;

// Each test has a user of its own, so they share one server.
beforeAll(async () => {
  server = await globalThis.testHost.startServer();
});

/** Opens the account of a user who is also signed in from each of `userAgents`. */
async function openAccount({ userAgents = [], device } = {}) {
  const user = await server.addUser();
  for (const userAgent of userAgents) {
    await globalThis.testHost.fetch(server.url + buildPath(logIn), {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'user-agent': userAgent },
      body: JSON.stringify({ email: user.email, password: user.password }),
    });
  }
  await renderApp(server, { db: await storeSession(user), device, location: '/account' });
  return user;
}

async function confirmWithPassword(password) {
  const field = await screen.findByLabelText('Current password');
  await fireEvent.changeText(field, password);
  await fireEvent(field, 'submitEditing');
}

describe('the list of devices', () => {
  test('signs out one other device', async () => {
    const user = await openAccount({ userAgents: [FIREFOX, ANDROID_APP] });

    await pressButton('Sign out Firefox on Windows');
    await confirmWithPassword(user.password);

    await waitFor(() => expect(screen.queryByText('Firefox on Windows')).toBeNull());
    expect(screen.getByText('Aste on Android')).toBeOnTheScreen();
  });

  test('signs out all other devices', async () => {
    const user = await openAccount({ userAgents: [FIREFOX, ANDROID_APP] });

    await pressButton('Sign out all other devices');
    await confirmWithPassword(user.password);

    expect(await screen.findByText('Other devices signed out')).toBeOnTheScreen();
    expect((await user.call(listSessions)).items).toMatchObject([{ is_current: true }]);
  });

  test('reports a wrong password', async () => {
    await openAccount({ userAgents: [FIREFOX] });

    await pressButton('Sign out Firefox on Windows');
    await confirmWithPassword('not the password');

    expect(await screen.findByText('The password is incorrect')).toBeOnTheScreen();
  });

  test('loads on Retry after a failure', async () => {
    const network = createUnreliableNetwork();
    network.failRequests('GET /api/v1/account/sessions');
    await openAccount({ device: { fetch: network.fetch } });
    await screen.findByText("Can't reach server, retry");
    network.restore();

    await pressButton('Retry');

    expect(await screen.findByText('This device')).toBeOnTheScreen();
  });

  test('is hidden offline', async () => {
    await openAccount();
    await screen.findByText('This device');

    await act(() => setAirplaneMode(true));

    expect(screen.queryByText('This device')).toBeNull();
  });
});

test('signing out removes the token, the cache and an exported file from the phone', async () => {
  const db = globalThis.testHost.openDatabase();
  const user = await server.addUser();
  await renderApp(server, { db, location: '/account' });
  await pressControl('link', 'Sign in or register');
  await submitCredentials(user);
  await pressControl('button', 'Export my data');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const exportedFile = new File(shareAsync.mock.lastCall[0]);
  expect(await exportedFile.text()).toContain(user.email);

  await pressControl('button', 'Sign out');

  await waitFor(() => expect(exportedFile.exists).toBe(false));
  expect(await getItemAsync('refresh_token')).toBeNull();
  expect(db.executeSync('SELECT key FROM cache_entry').rows).toHaveLength(0);
});

test('a new reset link replaces the outcome of an incomplete one', async () => {
  await renderApp(server, { location: '/reset-password' });
  await screen.findByText('This link has expired or is incomplete');

  await openAppLink('/reset-password#token=new');

  expect(await screen.findByText('Save password')).toBeOnTheScreen();
});

test('a second unsubscribe link asks again', async () => {
  await renderApp(server, { location: '/unsubscribe#token=first' });
  await pressButton('Turn off this alert');
  await screen.findByText('This link has expired or is incomplete');

  await openAppLink('/unsubscribe#token=second');

  expect(await screen.findByText('Stop receiving this alert?')).toBeOnTheScreen();
});

test("the privacy notice links to the operator's address", async () => {
  await renderApp(server, { location: '/privacy' });

  await pressControl('link', 'operator@example.test');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:operator@example.test');
});
