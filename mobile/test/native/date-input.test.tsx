import { render } from '@testing-library/react-native';
import { createClock } from '../../src/clock/clock.ts';
import { ClockContext } from '../../src/clock/use-clock.ts';
import { i18n } from '../../src/i18n/texts.ts';
import { PhoneDateInput } from '../../src/native/date-input.tsx';
import { pickDate } from '../support/native-date-picker.ts';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

beforeAll(() => i18n.changeLanguage('en'));

test.each([
  ['Done', 'selects the Rome day', ['2027-03-18']],
  ['Clear', 'empties the field', [null]],
  ['Close', 'changes nothing', []],
])('%s %s', async (button, _behaviour, expectedChanges) => {
  const onChange = jest.fn();
  await render(
    <ClockContext value={createClock()}>
      <PhoneDateInput label="From date" prefix="From" value="2027-03-01" hasError={false} onChange={onChange} />
    </ClockContext>,
  );

  await pickDate('From date', Date.parse('2027-03-18T00:30:00+01:00'), button);

  expect(onChange.mock.calls.flat()).toEqual(expectedChanges);
});
