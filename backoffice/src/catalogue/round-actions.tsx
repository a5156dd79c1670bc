import type { StaffLot, StaffRound } from '@aste/domain/api/staff/lots';
import { deleteRound, recordOutcome, updateRound } from '@aste/domain/api/staff/rounds';
import { FIELD_LABELS } from '@aste/domain/import-labels';
import { STATUS_LABELS } from '@aste/domain/labels';
import { Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { callApi } from '../api/call-api.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { DialogButton } from '../ui/dialog-button.tsx';
import { AmountInput, ChoiceInput } from '../ui/inputs.tsx';
import { RoundInputs } from './round-inputs.tsx';
import { useConflictHandler } from './use-conflict-handler.ts';

type Outcome = Pick<StaffRound, 'status' | 'sale_price_eur'>;

function OutcomeInputs(): ReactNode {
  const { language } = useI18n();
  const status = useWatch<Outcome, 'status'>({ name: 'status' });
  return (
    <>
      <ChoiceInput source="status" label={FIELD_LABELS.status[language]} labels={STATUS_LABELS} isRequired />
      {status === 'sold' && (
        <AmountInput source="sale_price_eur" label={FIELD_LABELS.sale_price_eur[language]} unit="€" />
      )}
    </>
  );
}

export function RoundActions({ lot, round }: { lot: StaffLot; round: StaffRound }): ReactNode {
  const { translate } = useI18n();
  const handleConflict = useConflictHandler(lot);
  const { version } = lot;
  const params = { id: lot.id, round_id: round.id };

  function saveOutcome({ status, sale_price_eur }: Outcome): Promise<StaffLot> {
    const outcome = { status, sale_price_eur: status === 'sold' ? sale_price_eur : null };
    return callApi(recordOutcome, { params, body: { version, outcome } }).catch(handleConflict);
  }

  return (
    <Stack direction="row" spacing={0.5} flexWrap="wrap">
      <DialogButton
        button={{ size: 'small', variant: 'outlined' }}
        label={translate('rounds.outcome')}
        submitLabel={translate('common.save')}
        defaultValues={{ status: round.status, sale_price_eur: round.sale_price_eur }}
        save={saveOutcome}
      >
        <OutcomeInputs />
      </DialogButton>
      <DialogButton
        button={{ size: 'small' }}
        label={translate('common.edit')}
        description={translate('common.romeTime')}
        submitLabel={translate('common.save')}
        defaultValues={{ round: round.round }}
        save={(values) => callApi(updateRound, { params, body: { ...values, version } }).catch(handleConflict)}
      >
        <RoundInputs />
      </DialogButton>
      {round.status === 'scheduled' && (
        <DialogButton
          isDestructive
          button={{ size: 'small' }}
          label={translate('rounds.withdraw')}
          description={translate('rounds.withdrawHint')}
          save={() => saveOutcome({ status: 'withdrawn', sale_price_eur: null })}
        />
      )}
      {round.source_name === null && lot.rounds.length > 1 && (
        <DialogButton
          isDestructive
          button={{ size: 'small' }}
          label={translate('common.remove')}
          description={translate('rounds.removeHint')}
          save={() => callApi(deleteRound, { params, querystring: { version } }).catch(handleConflict)}
        />
      )}
    </Stack>
  );
}
