import type { RequestOf } from '@aste/domain/api/contract';
import { getWatchSettings, updateWatchSettings, type WatchSettings as Settings } from '@aste/domain/api/watch-settings';
import { useState, type ReactNode } from 'react';
import { getErrorTextKey } from '../../api/api-error.ts';
import { api, buildRequest, CANCEL_WHEN_STALE } from '../../api/api.ts';
import { commonTexts } from '../../i18n/common-texts.ts';
import { useTexts } from '../../i18n/texts.ts';
import { OnlineSection } from '../../offline/online-section.tsx';
import { useAccount } from '../../session/use-account.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { Text } from '../../ui/text.tsx';
import { CalendarLinks } from './calendar-links.tsx';
import { ExportButton } from './export-button.tsx';
import { watchingTexts } from './texts.ts';

const { useWatchSettingsQuery, useUpdateWatchSettingsMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    // The argument is the user's id, so that the next user never gets this one's link.
    watchSettings: build.query<Settings, string>({
      ...CANCEL_WHEN_STALE,
      providesTags: ['account'],
      query: () => buildRequest(getWatchSettings, {}),
    }),
    updateWatchSettings: build.mutation<Settings, RequestOf<typeof updateWatchSettings>['body']>({
      invalidatesTags: ['account'],
      query: (body) => buildRequest(updateWatchSettings, { body }),
    }),
  }),
});

/** The favourites mail, the calendar feed and the CSV export. */
export function WatchSettings({ userId }: { userId: string }): ReactNode {
  const { t } = useTexts(watchingTexts);
  const query = useWatchSettingsQuery(userId, { refetchOnFocus: true });
  return (
    <OnlineSection title={t('settings')} query={query}>
      {(settings) => (
        <>
          <Switches settings={settings} />
          <ExportButton />
        </>
      )}
    </OnlineSection>
  );
}

function Switches({ settings }: { settings: Settings }) {
  const { t } = useTexts(watchingTexts);
  const commonTranslator = useTexts(commonTexts);
  const account = useAccount();
  const [updateSettings, update] = useUpdateWatchSettingsMutation();
  const [isRevoking, setIsRevoking] = useState(false);

  function revokeFeed() {
    setIsRevoking(false);
    void updateSettings({ calendar_on: false });
  }

  return (
    <>
      <SwitchRow
        label={t('mail')}
        hint={t(settings.mail_on && !account?.email_verified_at ? 'mailUnconfirmed' : 'mailHint')}
        isOn={settings.mail_on}
        onChange={(isOn) => void updateSettings({ mail_on: isOn })}
      />
      <SwitchRow
        label={t('calendar')}
        hint={t('calendarHint')}
        isOn={settings.calendar_url !== null}
        onChange={(isOn) => (isOn ? void updateSettings({ calendar_on: true }) : setIsRevoking(true))}
      />
      {settings.calendar_url && <CalendarLinks url={settings.calendar_url} />}
      {update.error && (
        <FieldError message={t('notSaved', { reason: commonTranslator.t(getErrorTextKey(update.error)) })} />
      )}
      {isRevoking && (
        <Dialog title={t('revokeTitle')} onClose={() => setIsRevoking(false)}>
          <Text>{t('revokeHint')}</Text>
          <Button label={t('revoke')} variant="danger" onPress={revokeFeed} />
        </Dialog>
      )}
    </>
  );
}
