import { formatRomeDateTime, getRomeDay, ROME_TIME_ZONE } from '@aste/domain/rome-time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useToday } from '../clock/use-clock.ts';
import type { DateInputProps } from '../device/device.ts';
import { commonTexts } from '../i18n/common-texts.ts';
import { useTexts } from '../i18n/texts.ts';
import { Button } from '../ui/button.tsx';
import { DateFieldFrame } from '../ui/date-field-frame.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { useColors } from '../ui/theme.ts';
import { useErrorToast } from '../ui/toast.tsx';
import { Touchable } from '../ui/touchable.tsx';

export function PhoneDateInput({ label, prefix, value, hasError, onChange }: DateInputProps): ReactNode {
  const { t, language } = useTexts(commonTexts);
  const colors = useColors();
  const showError = useErrorToast();
  const today = useToday();
  // The date highlighted in the iOS dialog; null while the dialog is closed.
  const [pendingDate, setPendingDate] = useState<Date | null>(null);
  const spokenValue = value ? formatRomeDateTime(value, { language, style: 'long', hasTime: false }) : undefined;

  function selectDay(day: string | null) {
    setPendingDate(null);
    onChange(day);
  }

  function openPicker() {
    Keyboard.dismiss();
    const initialDate = new Date(`${value ?? today}T12:00:00Z`);
    if (Platform.OS === 'ios') return setPendingDate(initialDate);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      timeZoneName: ROME_TIME_ZONE,
      neutralButton: { label: t('clear') },
      onValueChange: (_event, date) => selectDay(getRomeDay(date)),
      onNeutralButtonPress: () => selectDay(null),
      onError: showError,
    });
  }

  return (
    <>
      <Touchable label={label} aria-valuetext={spokenValue} onPress={openPicker}>
        <DateFieldFrame prefix={prefix} value={value} hasError={hasError} />
      </Touchable>
      {pendingDate && (
        <Dialog title={label} onClose={() => setPendingDate(null)}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={pendingDate}
            locale={language}
            timeZoneName={ROME_TIME_ZONE}
            accentColor={colors.brand}
            onValueChange={(_event, date) => setPendingDate(date)}
          />
          <Button label={t('done')} onPress={() => selectDay(getRomeDay(pendingDate))} />
          <Button label={t('clear')} variant="text" onPress={() => selectDay(null)} />
        </Dialog>
      )}
    </>
  );
}
