import type { Account } from '@aste/domain/api/account';
import type { RequestOf } from '@aste/domain/api/contract';
import { getWatchSettings, updateWatchSettings, type WatchSettings as Settings } from '@aste/domain/api/watch-settings';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorTextKey } from '../../api/api-error.ts';
import { api, buildRequest, CANCEL_WHEN_STALE } from '../../api/api.ts';
import { commonTexts } from '../../i18n/common-texts.ts';
import { useTexts } from '../../i18n/texts.ts';
import { OfflineHint } from '../../offline/offline-hint.tsx';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { useAccount } from '../../session/use-account.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { LoadingRegion } from '../../ui/loading-region.tsx';
import { RetryRow } from '../../ui/retry-row.tsx';
import { Section } from '../../ui/section.tsx';
import { SkeletonLines } from '../../ui/skeleton-lines.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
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
export function WatchSettings(): ReactNode {
  const { t } = useTexts(watchingTexts);
  const account = useAccount();
  const isOnline = useIsOnline();
  return (
    <Section isCompact title={t('settings')}>
      <OfflineHint />
      {account && isOnline && (
        <Card style={styles.card}>
          <Switches account={account} />
          <ExportButton />
        </Card>
      )}
    </Section>
  );
}

function Switches({ account }: { account: Account }) {
  const { t } = useTexts(watchingTexts);
  const common = useTexts(commonTexts);
  const { currentData: settings, error, refetch } = useWatchSettingsQuery(account.id, { refetchOnFocus: true });
  const [updateSettings, update] = useUpdateWatchSettingsMutation();
  const [isRevoking, setIsRevoking] = useState(false);

  function revokeFeed() {
    setIsRevoking(false);
    void updateSettings({ calendar_on: false });
  }

  if (error) return <RetryRow error={error} onRetry={() => void refetch()} />;
  if (!settings) {
    return (
      <LoadingRegion>
        <SkeletonLines widths={['50%', '80%', '50%', '80%']} />
      </LoadingRegion>
    );
  }
  return (
    <>
      <SwitchRow
        label={t('mail')}
        hint={t(settings.mail_on && !account.email_verified_at ? 'mailUnconfirmed' : 'mailHint')}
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
      {update.error && <FieldError message={t('notSaved', { reason: common.t(getErrorTextKey(update.error)) })} />}
      {isRevoking && (
        <Dialog title={t('revokeTitle')} onClose={() => setIsRevoking(false)}>
          <Text>{t('revokeHint')}</Text>
          <Button label={t('revoke')} variant="danger" onPress={revokeFeed} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.md, padding: SPACE.lg } });
