import { lotInputSchema, type LotInput, type NewLot } from '@aste/domain/api/staff/lot-input';
import { createLot } from '@aste/domain/api/staff/lots';
import { Box } from '@mui/material';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router-dom';
import { callApi } from '../api/call-api.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { ApiForm } from '../ui/api-form.tsx';
import { Page } from '../ui/page.tsx';
import { Section } from '../ui/section.tsx';
import { LotInputs } from './lot-inputs.tsx';
import { PhotosInput } from './photos-input.tsx';
import { createEmptyValues, EMPTY_ROUND, RoundInputs } from './round-inputs.tsx';

const EMPTY_LOT: NewLot = { lot: { ...createEmptyValues<LotInput>(lotInputSchema), photos: [] }, round: EMPTY_ROUND };

export function LotCreatePage(): ReactNode {
  const { translate } = useI18n();
  const navigate = useNavigate();
  const [id] = useState(() => crypto.randomUUID());
  return (
    <Page title={translate('lots.create')} subtitle={translate('lots.createHint')} backTo="/lots">
      <Box maxWidth={724}>
        <ApiForm
          isSticky
          warnWhenUnsavedChanges
          defaultValues={EMPTY_LOT}
          save={(body) => callApi(createLot, { params: { id }, body })}
          onSaved={() => void navigate(`/lots/${id}`, { replace: true })}
          submitLabel={translate('lots.publish')}
        >
          <LotInputs />
          <Section title={translate('rounds.round')} hint={translate('common.romeTime')}>
            <RoundInputs />
          </Section>
          <PhotosInput />
        </ApiForm>
      </Box>
    </Page>
  );
}
