import type { ResponseOf } from '@aste/domain/api/contract';
import { listSessions } from '@aste/domain/api/sessions';
import { useState, type ReactNode } from 'react';
import { api, buildRequest, CANCEL_WHEN_STALE } from '../../api/api.ts';
import { useTexts } from '../../i18n/texts.ts';
import { OnlineSection } from '../../offline/online-section.tsx';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { EndSessionsDialog } from './end-sessions-dialog.tsx';
import { SessionRow } from './session-row.tsx';
import { sessionTexts } from './session-texts.ts';

const { useSessionsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    // The argument is the user's id, so that the next user never gets this list.
    sessions: build.query<ResponseOf<typeof listSessions>, string>({
      ...CANCEL_WHEN_STALE,
      providesTags: ['sessions'],
      query: () => buildRequest(listSessions, {}),
    }),
  }),
});

/** The devices on which the user is signed in. */
export function SessionList({ userId }: { userId: string }): ReactNode {
  const { t } = useTexts(sessionTexts);
  const query = useSessionsQuery(userId, { refetchOnFocus: true });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <OnlineSection title={t('title')} query={query}>
      {({ items }) => (
        <>
          {items.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
          {items.some(({ is_current }) => !is_current) && (
            <Text variant="caption" weight="regular" color="muted">
              {t('timeZone')}
            </Text>
          )}
          {items.filter(({ is_current }) => !is_current).length > 1 && (
            <Button label={t('signOutOthers')} variant="outlined" onPress={() => setIsConfirming(true)} />
          )}
          {isConfirming && <EndSessionsDialog title={t('signOutOthers')} onClose={() => setIsConfirming(false)} />}
        </>
      )}
    </OnlineSection>
  );
}
