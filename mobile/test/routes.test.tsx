import { sendContactRequest } from '@aste/domain/api/contact-requests';
import { addFavourite } from '@aste/domain/api/favourites';
import { saveSearch } from '@aste/domain/api/saved-searches';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { openAppLink } from './support/native-link.ts';
import { stubLocation } from './support/native-location.ts';
import { showMap } from './support/native-map.ts';
import { pressControl } from './support/press-control.ts';
import { renderApp, ROUTE_FILES, storeSession } from './support/render-app.tsx';

const RECORD_ID = '6f1f5a52-3c0e-4b7a-9a55-0d6f4c1b2e01';
const MESSAGE = 'Is the apartment occupied?';

/** By route file: a text that a visitor sees and, where the screen differs, one that a signed-in user sees. */
const ROUTES = {
  '(tabs)/index': { path: '/', visitor: 'Apartment · Monza (MB)' },
  '(tabs)/map': { path: '/map', visitor: 'Draw area', prepare: showMap },
  '(tabs)/personal': { path: '/personal', visitor: 'Sign in or register', user: '1 favourite' },
  '+not-found': { path: '/missing', visitor: 'Page not found' },
  about: { path: '/about', visitor: /Aste Test S\.r\.l\./ },
  account: { path: '/account', visitor: 'Sign in or register', user: 'E-mail about favourites' },
  contact: { path: '/contact?property=:lot', visitor: 'Send request', user: 'Send request' },
  'costs/[id]': { path: '/costs/:lot', visitor: 'True cost' },
  'delete-account': { path: '/delete-account', visitor: 'Sign in to delete your account', user: 'Delete permanently' },
  filters: { path: '/filters', visitor: 'Apply · 1 auction' },
  guide: { path: '/guide', visitor: /Read the documents/ },
  'note/[id]': { path: '/note/:lot', visitor: 'Not one of your favourites', user: 'Save' },
  'plan/[id]': { path: '/plan/:lot', visitor: /steps done/, user: /steps done/ },
  privacy: { path: '/privacy', visitor: /Aste Test S\.r\.l\./ },
  'property/[id]': { path: '/property/:lot', visitor: 'Terzo piano.', user: 'Terzo piano.' },
  'requests/[id]': { path: `/requests/${RECORD_ID}`, visitor: 'Sign in to read the answers', user: 'View the listing' },
  'requests/index': { path: '/requests', visitor: 'Sign in to read the answers', user: MESSAGE },
  'reset-password': { path: '/reset-password#token=abc', visitor: 'Save password' },
  'save-search': { path: '/save-search', visitor: /^At 08:00/, user: 'They start once you confirm your address' },
  'sign-in': { path: '/sign-in', visitor: 'Forgot your password?', user: '1 auction' },
  unsubscribe: { path: '/unsubscribe#token=abc', visitor: 'Stop receiving this alert?' },
  'verify-email': { path: '/verify-email#token=abc', visitor: 'This link has expired or is incomplete' },
};

let server, lot, signedInDb;

// No test here changes data, so they share one server.
beforeAll(async () => {
  stubLocation();
  server = await globalThis.testHost.startServer();
  lot = await server.addLot({ description: 'Terzo piano.' });
  const user = await server.addUser({ isVerified: false });
  await user.call(addFavourite, { params: { id: lot.id } });
  await user.call(saveSearch, { params: { id: RECORD_ID }, body: { name: 'Everything', filters: {} } });
  await user.call(sendContactRequest, { params: { id: RECORD_ID }, body: { property_id: lot.id, message: MESSAGE } });
  signedInDb = await storeSession(user);
});

async function openRoute({ path, prepare }, db) {
  await renderApp(server, { location: path.replace(':lot', lot.id), db });
  await prepare?.();
}

test('every route file has a case', () => {
  const routeNames = ROUTE_FILES.map((file) => file.replace(/\.tsx?$/, '')).filter((name) => !name.endsWith('_layout'));

  expect(Object.keys(ROUTES).sort()).toEqual(routeNames.sort());
});

test('the renderer rejects raw text outside <Text>', async () => {
  await expect(render(<View>raw text</View>)).rejects.toThrow('Text strings must be rendered within a <Text>');
});

test.each(Object.entries(ROUTES))('%s renders for a visitor', async (_name, route) => {
  await openRoute(route);

  expect(await screen.findByText(route.visitor)).toBeOnTheScreen();
});

test.each(Object.entries(ROUTES).filter(([, route]) => route.user))('%s renders for a user', async (_name, route) => {
  await openRoute(route, signedInDb);

  expect(await screen.findByText(route.user)).toBeOnTheScreen();
});

test.each([
  [/^Searches/, '1 saved search'],
  [/^My requests/, '1 request'],
])('the personal area renders its tab %s', async (tabName, expectedText) => {
  await openRoute(ROUTES['(tabs)/personal'], signedInDb);

  await pressControl('tab', tabName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a mailed link keeps its token when it reaches the running app', async () => {
  await renderApp(server);
  await screen.findByText('1 auction');

  await openAppLink('/reset-password#token=abc');

  expect(await screen.findByText('Save password')).toBeOnTheScreen();
});
