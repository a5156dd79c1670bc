import type { PropertySummary } from '@aste/domain/property';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useDevice } from '../../device/use-device.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, SPACE } from '../../ui/theme.ts';
import { useToast } from '../../ui/toast.tsx';
import { propertyTexts } from './texts.ts';
import { useCalendarEvents } from './use-calendar-events.ts';

export function CalendarButton({ lot, isPrimary }: { lot: PropertySummary; isPrimary?: boolean }): ReactNode {
  const { t } = useTexts(propertyTexts);
  const styles = useStyles();
  const { addCalendarEvents } = useDevice();
  const showToast = useToast();
  const events = useCalendarEvents(lot);
  const [state, setState] = useState<'idle' | 'pending' | 'denied'>('idle');

  async function addEvents() {
    setState('pending');
    const result = await addCalendarEvents(events).catch(() => 'failed' as const);
    setState(result === 'denied' ? 'denied' : 'idle');
    if (result === 'downloaded') showToast(t('calendarDownloaded'));
    if (result === 'failed') showToast(t('calendarFailed'));
  }

  function openSettings() {
    setState('idle');
    void Linking.openSettings();
  }

  return (
    <>
      <Button
        label={t('addToCalendar')}
        variant={isPrimary ? 'filled' : 'text'}
        icon={CalendarPlusIcon}
        disabled={state === 'pending'}
        onPress={() => void addEvents()}
        style={!isPrimary && styles.button}
      />
      {state === 'denied' && (
        <Dialog title={t('calendarDenied')} onClose={() => setState('idle')}>
          <Text>{t('calendarDeniedHint')}</Text>
          <Button label={t('openSettings')} onPress={openSettings} />
        </Dialog>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    justifyContent: 'flex-start',
    gap: 14,
    paddingHorizontal: SPACE.md,
    borderRadius: 0,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
