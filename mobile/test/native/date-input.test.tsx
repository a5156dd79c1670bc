import { pickDate } from '../support/native-date-picker.ts';
import { renderDateInput } from '../support/render-date-input.tsx';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

test.each([
  ['Done', 'selects the Rome day', ['2027-03-18']],
  ['Clear', 'empties the field', [null]],
  ['Close', 'changes nothing', []],
])('%s %s', async (button, _behaviour, expectedChanges) => {
  const onChange = await renderDateInput();

  await pickDate('From date', Date.parse('2027-03-18T00:30:00+01:00'), button);

  expect(onChange.mock.calls.flat()).toEqual(expectedChanges);
});
