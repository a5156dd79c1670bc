import type { DateInputProps } from '@aste/mobile/src/device/device.ts';
import { FieldFrame } from '@aste/mobile/src/ui/field-frame.tsx';
import { FONT_FAMILIES, TEXT_VARIANTS, useColors } from '@aste/mobile/src/ui/theme.ts';
import { useState, type ReactNode } from 'react';

export function BrowserDateInput({ label, prefix, value, hasError, onChange }: DateInputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame prefix={prefix} hasError={hasError} isFocused={isFocused}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={hasError}
        max="2199-12-31"
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          flex: 1,
          alignSelf: 'stretch',
          minWidth: 0,
          padding: 0,
          border: 0,
          background: 'none',
          color: value ? colors.ink : colors.muted,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: TEXT_VARIANTS.label.fontSize,
        }}
      />
    </FieldFrame>
  );
}
