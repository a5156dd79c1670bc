import { render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createClock } from '../../src/clock/clock.ts';
import { ClockContext } from '../../src/clock/use-clock.ts';
import { i18n } from '../../src/i18n/texts.ts';
import { PhoneDateInput } from '../../src/native/date-input.tsx';
import { ToastProvider } from '../../src/ui/toast.tsx';

/** Renders a field labelled "From date", and returns the mock that receives its changes. */
export async function renderDateInput() {
  const onChange = jest.fn();
  await i18n.changeLanguage('en');
  await render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ClockContext value={createClock()}>
        <ToastProvider>
          <PhoneDateInput label="From date" prefix="From" value="2027-03-01" hasError={false} onChange={onChange} />
        </ToastProvider>
      </ClockContext>
    </SafeAreaInsetsContext>,
  );
  return onChange;
}
