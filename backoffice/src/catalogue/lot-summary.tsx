import { FIELD_LABELS } from '@aste/domain/import-labels';
import { STATUS_LABELS } from '@aste/domain/labels';
import { formatArea, formatEuro } from '@aste/domain/numbers';
import type { AuctionStatus, PropertySummary } from '@aste/domain/property';
import { Avatar, Box, Stack } from '@mui/material';
import { ImageOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n.ts';
import { Badge } from '../ui/badge.tsx';
import { Hint } from '../ui/hint.tsx';
import { Excerpt, RecordLink } from '../ui/list.tsx';
import { AutoGrid, Fact } from '../ui/section.tsx';

export function getThumbnailUrl(photoUrl: string): string {
  return photoUrl.startsWith('/') ? photoUrl.replace(/\/full\.webp$/, '/card.webp') : photoUrl;
}

export function StatusBadge({ status }: { status: AuctionStatus }): ReactNode {
  return (
    <Badge tone={status === 'scheduled' ? 'primary' : undefined}>{STATUS_LABELS[status][useI18n().language]}</Badge>
  );
}

export function LotHeading({ lot }: { lot: PropertySummary }): ReactNode {
  const { language } = useI18n();
  return (
    <Stack direction="row" spacing={1.5} alignItems="center">
      <Avatar
        variant="rounded"
        alt=""
        src={lot.photos[0] && getThumbnailUrl(lot.photos[0])}
        sx={{ width: 66, height: 44, borderRadius: '8px', bgcolor: 'action.selected', color: 'text.secondary' }}
      >
        <ImageOff />
      </Avatar>
      <Box minWidth={0}>
        <RecordLink to={`/lots/${lot.id}`}>
          <Excerpt>{lot.title}</Excerpt>
        </RecordLink>
        <Hint>
          {lot.city} ({lot.province}){lot.area_m2 !== null && ` · ${formatArea(lot.area_m2, language)}`}
        </Hint>
      </Box>
    </Stack>
  );
}

export function CaseReference({ lot }: { lot: PropertySummary }): ReactNode {
  const { translate } = useI18n();
  return (
    [lot.case_code, lot.lot_number && `${translate('lots.lot')} ${lot.lot_number}`].filter(Boolean).join(' · ') || '—'
  );
}

export function LotFacts({ lot }: { lot: PropertySummary }): ReactNode {
  const { translate, formatDate, language } = useI18n();
  return (
    <AutoGrid minWidth={150}>
      <Fact label={FIELD_LABELS.starting_price_eur[language]}>{formatEuro(lot.starting_price_eur, language)}</Fact>
      <Fact label={FIELD_LABELS.auction_at[language]}>{formatDate(lot.auction_at, lot.auction_has_time)}</Fact>
      <Fact label={FIELD_LABELS.court[language]}>{lot.court}</Fact>
      <Fact label={FIELD_LABELS.case_code[language]}>
        <CaseReference lot={lot} />
      </Fact>
      <Fact label={translate('common.status')}>{STATUS_LABELS[lot.status][language]}</Fact>
    </AutoGrid>
  );
}
