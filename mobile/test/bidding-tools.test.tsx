import { logOut } from '@aste/domain/api/auth';
import { listFavourites, updateFavourite } from '@aste/domain/api/favourites';
import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { MONZA_FLAT } from '../../test/support/bidding.ts';
import { pressButton, pressControl } from './support/press-control.ts';
import { renderApp, storeSession } from './support/render-app.tsx';
import { submitCredentials } from './support/submit-credentials.ts';
import { createUnreliableNetwork } from './support/unreliable-network.ts';

let server, flat, network;

// Each test has a user of its own, so they share one server.
beforeAll(async () => {
  server = await globalThis.testHost.startServer({ now: () => new Date('2027-02-15T08:00:00Z') });
  flat = await server.addLot(MONZA_FLAT);
});

beforeEach(() => {
  network = createUnreliableNetwork();
});

function openLotScreen(screenName, { lot = flat, db } = {}) {
  return renderApp(server, { location: `/${screenName}/${lot.id}`, db, device: { fetch: network.fetch } });
}

async function addUserWithFavourite(details = {}) {
  const user = await server.addUser();
  await user.call(updateFavourite, { params: { id: flat.id }, body: details });
  return { user, db: await storeSession(user) };
}

async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

describe('the calculator', () => {
  test('lets a screen reader lower the offer', async () => {
    await openLotScreen('costs');
    const slider = await screen.findByRole('slider', { name: 'Your offer' });

    await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(await screen.findByText('Valid, but it may be refused')).toBeOnTheScreen();
    expect(slider).toHaveAccessibilityValue({ text: '€134,000' });
  });

  test.each([
    ['Mortgage', 'Cash needed'],
    ['Cadastral income', 'Cash needed'],
    ['Annual rate', /a month$/],
  ])('names an unreadable "%s" in place of the result that depends on it', async (label, result) => {
    await openLotScreen('costs');
    await fillField('Mortgage', '100000');
    if (label !== 'Mortgage') await pressButton('Change the assumptions');

    await fillField(label, '100k');

    expect(screen.getByText(`To see the result, correct: ${label}`)).toBeOnTheScreen();
    expect(screen.queryByText(result)).toBeNull();
  });

  test('does not offer first-home relief on a shop', async () => {
    const shop = await server.addLot({ ...MONZA_FLAT, category: 'commercial', subtype: 'shop' });

    await openLotScreen('costs', { lot: shop });

    expect(await screen.findByText('€12,250.00')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Buying as/)).toBeNull();
  });

  test('tells a small budget how much is missing', async () => {
    await openLotScreen('costs');
    await pressControl('tab', 'Highest offer');

    await fillField('Your cash', '100000');

    expect(screen.getByText(/This lot is out of reach.*€11,525.76 short/)).toBeOnTheScreen();
    expect(screen.queryByText('Save this limit')).toBeNull();
  });
});

describe('the plan', () => {
  test('dates the deposit a week before the deadline', async () => {
    await openLotScreen('plan');

    expect(await screen.findByRole('checkbox', { name: /^Pay the deposit · Tuesday 9 March/ })).not.toBeChecked();
  });

  test('links to the notice and dates no advice when no deadline is stated', async () => {
    const url = 'https://court.example/notice.pdf';
    const lot = await server.addLot({ ...MONZA_FLAT, offer_deadline_at: null, documents: [{ kind: 'notice', url }] });
    await openLotScreen('plan', { lot });

    await pressControl('link', 'Open the sale notice');

    expect(Linking.openURL).toHaveBeenCalledWith(url);
    expect(screen.getByRole('checkbox', { name: /February|March/ })).toHaveAccessibleName(/^Take part in the auction/);
  });

  test('saves a tick', async () => {
    const { user, db } = await addUserWithFavourite();
    await openLotScreen('plan', { db });

    await pressControl('checkbox', /^Visit/);

    await waitFor(async () => expect((await user.call(listFavourites)).items[0].plan_ticks).toEqual({ visit: true }));
  });

  test('reverts a tick that cannot be saved, and says so', async () => {
    const { db } = await addUserWithFavourite({ plan_ticks: { visit: true } });
    network.failRequests('PATCH');
    await openLotScreen('plan', { db });

    await pressControl('checkbox', /^Pay the deposit/);

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(await screen.findByText('1 of 8 steps done')).toBeOnTheScreen();
  });

  test('says that its dates come from a saved copy when the server does not answer', async () => {
    const { db } = await addUserWithFavourite();
    await openLotScreen('plan', { db });
    await screen.findByText('0 of 8 steps done');
    await cleanup();
    network.failRequests('');

    await openLotScreen('plan', { db });

    expect(await screen.findByText(/Dates and prices may have changed since/)).toBeOnTheScreen();
  });
});

describe('the note screen', () => {
  test('waits for the favourites before it offers to save the lot', async () => {
    const { db } = await addUserWithFavourite({ note: 'Damp cellar' });
    network.delayRequests('GET /api/v1/favourites');
    await openLotScreen('note', { db });
    await screen.findByText(/^Trilocale con balcone/);
    expect(screen.queryByText('Save to favourites')).toBeNull();

    network.restore();

    expect(await screen.findByDisplayValue('Damp cellar')).toBeOnTheScreen();
  });

  test('takes a newer note from another device, and keeps the field being edited', async () => {
    const { user, db } = await addUserWithFavourite({ note: 'Damp cellar' });
    await openLotScreen('note', { db });
    await screen.findByDisplayValue('Damp cellar');
    await cleanup();
    await user.call(updateFavourite, { params: { id: flat.id }, body: { note: 'New roof' } });
    network.delayRequests('GET /api/v1/favourites');
    await openLotScreen('note', { db });
    await fillField('Target price (€)', '110000');

    network.restore();

    expect(await screen.findByDisplayValue('New roof')).toBeOnTheScreen();
    expect(screen.getByLabelText('Target price (€)')).toHaveDisplayValue('110000');
  });

  test('keeps a typed note through an expired session', async () => {
    const { user, db } = await addUserWithFavourite({ target_price_eur: 110_000 });
    await openLotScreen('note', { db });
    await fillField('Your note', 'Damp cellar');
    await user.call(logOut);

    await pressButton('Save');
    await submitCredentials(user);
    await screen.findByDisplayValue('110,000');
    await pressButton('Save');

    await screen.findByText('Saved');
    const details = await server.db
      .selectFrom('favourite_details')
      .selectAll()
      .where('user_id', '=', user.id)
      .execute();
    expect(details).toMatchObject([{ note: 'Damp cellar', target_price_eur: 110_000 }]);
  });
});
