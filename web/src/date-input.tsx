import type { DateInputProps } from '@aste/mobile/src/device/device.ts';
import { DateFieldFrame } from '@aste/mobile/src/ui/date-field-frame.tsx';
import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** The input orders day and month by the locale of the browser, so it is invisible and serves only as the picker. */
export function BrowserDateInput({ label, prefix, value, hasError, onChange }: DateInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden>
        <DateFieldFrame prefix={prefix} value={value} hasError={hasError} isFocused={isFocused} />
      </View>
      <input
        type="date"
        aria-label={label}
        aria-invalid={hasError}
        max="2199-12-31"
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={INPUT_STYLE}
      />
    </View>
  );
}
