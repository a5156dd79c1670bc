import type { Property, PropertySummary } from '@aste/domain/property';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { QueryError } from '../../api/api-error.ts';
import { useTexts } from '../../i18n/texts.ts';
import { LoadingRegion } from '../../ui/loading-region.tsx';
import { RetryRow } from '../../ui/retry-row.tsx';
import { SkeletonLines } from '../../ui/skeleton-lines.tsx';
import { Text } from '../../ui/text.tsx';
import { BiddingTools } from '../costs/bidding-tools.tsx';
import { AuctionHistory } from '../history/auction-history.tsx';
import { NearbyPrices } from '../nearby/nearby-prices.tsx';
import { CatalogueStatus } from '../search/catalogue-status.tsx';
import { CourtCase } from './court-case.tsx';
import { Description } from './description.tsx';
import { Documents } from './documents.tsx';
import { MissingDataNotice } from './notices.tsx';
import { propertyTexts } from './texts.ts';

interface PropertyDetailsProps {
  lot: PropertySummary;
  /** Undefined while only the summary from a card is known. */
  property: Property | undefined;
  error: QueryError | undefined;
  onRetry: () => void;
}

export function PropertyDetails({ lot, property, error, onRetry }: PropertyDetailsProps): ReactNode {
  const { t } = useTexts(propertyTexts);
  return (
    <>
      <BiddingTools lot={lot} />
      {error && <RetryRow error={error} onRetry={onRetry} />}
      {!property && !error && (
        <LoadingRegion>
          <SkeletonLines widths={['35%', '100%', '100%', '60%']} />
        </LoadingRegion>
      )}
      {property && (
        <>
          {property.description ? <Description text={property.description} /> : null}
          <MissingDataNotice lot={lot} isRedacted={property.is_redacted} />
          <AuctionHistory property={property} />
          <NearbyPrices lot={lot} />
          {!property.is_redacted && <Documents property={property} />}
        </>
      )}
      <CourtCase lot={lot} />
      <View>
        <Text variant="caption" color="muted">
          {t('disclaimer')}
        </Text>
        <CatalogueStatus />
      </View>
    </>
  );
}
