import type { StaffLot, StaffRound } from '@aste/domain/api/staff/lots';
import { addRound } from '@aste/domain/api/staff/rounds';
import { FIELD_LABELS } from '@aste/domain/import-labels';
import { formatEuro } from '@aste/domain/numbers';
import { Divider, Stack, Typography } from '@mui/material';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { callApi } from '../api/call-api.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { DialogButton } from '../ui/dialog-button.tsx';
import { AutoGrid, Fact, Section } from '../ui/section.tsx';
import { StatusBadge } from './lot-summary.tsx';
import { RoundActions } from './round-actions.tsx';
import { EMPTY_ROUND, RoundInputs } from './round-inputs.tsx';
import { useConflictHandler } from './use-conflict-handler.ts';

function RoundSummary({
  round: { round: terms, status, sale_price_eur, source_name },
}: {
  round: StaffRound;
}): ReactNode {
  const { translate, formatDate, language } = useI18n();
  const formatWallTime = (day: string, time: string | null): string =>
    formatDate(day, false) + (time ? `, ${time}` : '');
  return (
    <>
      <Stack direction="row" justifyContent="space-between" flexWrap="wrap">
        <Typography variant="h3">{formatWallTime(terms.sale_day, terms.sale_time)}</Typography>
        <StatusBadge status={status} />
      </Stack>
      <AutoGrid minWidth={130}>
        <Fact label={FIELD_LABELS.starting_price_eur[language]}>{formatEuro(terms.starting_price_eur, language)}</Fact>
        <Fact label={FIELD_LABELS.minimum_offer_eur[language]}>
          {terms.minimum_offer_eur && formatEuro(terms.minimum_offer_eur, language)}
        </Fact>
        <Fact label={FIELD_LABELS.offer_deadline_at[language]}>
          {terms.deadline_day && formatWallTime(terms.deadline_day, terms.deadline_time)}
        </Fact>
        <Fact label={translate('imports.source')}>{source_name ?? translate('members.staff')}</Fact>
        {sale_price_eur && (
          <Fact label={FIELD_LABELS.sale_price_eur[language]}>{formatEuro(sale_price_eur, language)}</Fact>
        )}
      </AutoGrid>
    </>
  );
}

export function RoundsSection({ lot }: { lot: StaffLot }): ReactNode {
  const { translate } = useI18n();
  const handleConflict = useConflictHandler(lot);
  const addButton = (
    <DialogButton
      button={{ size: 'small', startIcon: <Plus /> }}
      label={translate('rounds.add')}
      description={translate('common.romeTime')}
      submitLabel={translate('common.save')}
      defaultValues={{ round: EMPTY_ROUND }}
      save={(values) =>
        callApi(addRound, { params: { id: lot.id }, body: { ...values, version: lot.version } }).catch(handleConflict)
      }
    >
      <RoundInputs />
    </DialogButton>
  );

  return (
    <Section title={translate('rounds.title')} hint={translate('common.romeTime')} action={addButton}>
      {lot.rounds.map((round) => (
        <Stack key={round.id} spacing={2}>
          <Divider />
          <RoundSummary round={round} />
          <RoundActions lot={lot} round={round} />
        </Stack>
      ))}
    </Section>
  );
}
