import type { ReactNode } from 'react';
import type { QueryError } from '../api/api-error.ts';
import { Card } from '../ui/card.tsx';
import { layoutStyles } from '../ui/layout.ts';
import { LoadingRegion } from '../ui/loading-region.tsx';
import { RetryRow } from '../ui/retry-row.tsx';
import { Section } from '../ui/section.tsx';
import { SkeletonLines } from '../ui/skeleton-lines.tsx';
import { OfflineHint } from './offline-hint.tsx';
import { useIsOnline } from './use-is-online.ts';

interface OnlineSectionProps<Data> {
  title: string;
  query: { currentData?: Data; isError: boolean; error?: QueryError; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A card of data that has no copy on the device, with its loading, error and offline states. */
export function OnlineSection<Data>({ title, query, children }: OnlineSectionProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  const { currentData, refetch } = query;
  const error = query.isError ? query.error : undefined;
  return (
    <Section isCompact title={title}>
      <Card style={layoutStyles.form}>
        <OfflineHint />
        {isOnline && (
          <>
            {error && <RetryRow error={error} onRetry={() => void refetch()} />}
            {currentData && children(currentData)}
            {!error && !currentData && (
              <LoadingRegion>
                <SkeletonLines widths={['50%', '80%', '50%', '80%']} />
              </LoadingRegion>
            )}
          </>
        )}
      </Card>
    </Section>
  );
}
