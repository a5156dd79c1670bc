import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './support/render-app.tsx';
import { startServer } from './support/start-server.ts';

async function openLotScreen(screenName) {
  const server = await startServer({ now: () => new Date('2027-02-15T08:00:00Z') });
  const lot = await server.addLot({ sale_type: 'sealed_offers', offer_deadline_at: '2027-03-16T12:00:00Z' });
  await renderApp(server, { location: `/${screenName}/${lot.id}` });
}

test('a screen reader can lower the offer', async () => {
  await openLotScreen('costs');
  const slider = await screen.findByRole('slider', { name: 'Your offer' });

  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(await screen.findByText('Valid, but it may be refused')).toBeOnTheScreen();
  expect(slider).toHaveAccessibilityValue({ text: '€134,000' });
});

test('the plan dates the deposit a week before the deadline', async () => {
  await openLotScreen('plan');

  expect(await screen.findByRole('checkbox', { name: /^Pay the deposit · Tuesday 9 March/ })).not.toBeChecked();
});
