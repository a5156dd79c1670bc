import type { Property, PropertySummary } from '@aste/domain/property';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { getErrorStatus } from '../../api/api-error.ts';
import { joinFacts } from '../../ui/join-facts.ts';
import { ErrorOutcome } from '../../ui/outcome.tsx';
import { PageScreen } from '../../ui/page-screen.tsx';
import { PageSkeleton } from '../../ui/page-skeleton.tsx';
import { usePropertyQuery } from '../property/property-api.ts';
import { formatTown } from './lot-format.ts';

export function formatLotSubtitle(lot: PropertySummary): string {
  return joinFacts([lot.title, !lot.title.includes(lot.city) && formatTown(lot)]);
}

/** Loads the lot that the route names, and then renders `Content`. */
export function LotPage({ title, Content }: { title: string; Content: ComponentType<{ lot: Property }> }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { currentData: lot, error, refetch } = usePropertyQuery(id, { refetchOnFocus: true });

  // The sheet explains a removed lot or a truncated link.
  if (getErrorStatus(error) === 404 || getErrorStatus(error) === 400) return <Redirect href={`/property/${id}`} />;
  if (lot) return <Content key={lot.id} lot={lot} />;
  if (!error) return <PageSkeleton title={title} />;
  return (
    <PageScreen title={title}>
      <ErrorOutcome error={error} onRetry={() => void refetch()} />
    </PageScreen>
  );
}
