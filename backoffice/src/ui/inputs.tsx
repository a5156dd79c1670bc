import type { Language } from '@aste/domain/language';
import { formatNumber, parseAmount } from '@aste/domain/numbers';
import { formatRomeDateTime } from '@aste/domain/rome-time';
import { InputAdornment } from '@mui/material';
import { useState, type ReactNode } from 'react';
import { SelectInput, TextInput, type TextInputProps } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { useI18n } from '../i18n/use-i18n.ts';

interface InputProps {
  source: string;
  label: string;
  isRequired?: boolean;
}

export function PlainInput(props: TextInputProps): ReactNode {
  const hasNativePlaceholder = props.type === 'date' || props.type === 'time';
  return (
    <TextInput
      helperText={false}
      slotProps={{ inputLabel: { shrink: hasNativePlaceholder || undefined } }}
      {...props}
    />
  );
}

/** Spells the day out, because the browser and not the page decides whether the month comes first. */
export function DayInput(props: InputProps): ReactNode {
  const { language } = useI18n();
  const day = useWatch<Record<string, string | null>>({ name: props.source }) ?? '';
  const dayText = /^\d{4}-/.test(day) && formatRomeDateTime(day, { language, style: 'long', hasTime: false });
  return <PlainInput {...props} type="date" helperText={dayText} />;
}

/** Takes Italian or English notation. Text that is no amount stays in the form as text, which the API refuses. */
export function AmountInput({ unit, ...props }: InputProps & { unit?: string }): ReactNode {
  const { language } = useI18n();
  const [typedText, setTypedText] = useState<string | null>(null);

  function parseText(text: string): number | string | null {
    setTypedText(text);
    return text.trim() === '' ? null : (parseAmount(text.replace('€', '')) ?? text);
  }

  return (
    <PlainInput
      {...props}
      parse={parseText}
      format={(value: number | string | null) =>
        typedText ?? (typeof value === 'number' ? formatNumber(value, language) : (value ?? ''))
      }
      onBlur={() => setTypedText(null)}
      slotProps={{
        htmlInput: { inputMode: 'decimal' },
        input: { endAdornment: unit && <InputAdornment position="end">{unit}</InputAdornment> },
      }}
    />
  );
}

interface ChoiceInputProps extends InputProps {
  labels: Record<string, Record<Language, string>>;
  /** Defaults to every key of `labels`. */
  values?: readonly string[];
}

export function ChoiceInput({ labels, values = Object.keys(labels), ...props }: ChoiceInputProps): ReactNode {
  const { language } = useI18n();
  const choices = values.map((id) => ({ id, name: labels[id]?.[language] ?? id }));
  return (
    <SelectInput
      {...props}
      choices={choices}
      translateChoice={false}
      emptyText="common.unknown"
      helperText={false}
      margin="none"
    />
  );
}
