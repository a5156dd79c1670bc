import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { pressButton } from '../support/press-control.ts';
import { renderDateInput } from '../support/render-date-input.tsx';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

test('a date picker that cannot open is reported', async () => {
  NativeModules.RNCDatePicker.open.mockRejectedValue(new Error('Not attached to an activity'));
  await renderDateInput();

  await pressButton('From date');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});
