import { keepLotsApart, mergeLots, type DuplicatePair } from '@aste/domain/api/staff/duplicates';
import { Box, Stack } from '@mui/material';
import { Merge } from 'lucide-react';
import type { ReactNode } from 'react';
import { ListBase } from 'react-admin';
import { callApi } from '../api/call-api.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { DialogButton } from '../ui/dialog-button.tsx';
import { Hint } from '../ui/hint.tsx';
import { Excerpt, ListContent } from '../ui/list.tsx';
import { Page } from '../ui/page.tsx';
import { AutoGrid, Fact, Section } from '../ui/section.tsx';
import { LotFacts, LotHeading } from './lot-summary.tsx';

type Candidate = DuplicatePair['lots'][number];

function CandidateCard({ lot, other }: { lot: Candidate; other: Candidate }): ReactNode {
  const { translate } = useI18n();
  return (
    <Stack spacing={2} sx={{ p: 2, borderRadius: 1, bgcolor: 'background.default' }}>
      <LotHeading lot={lot} />
      <LotFacts lot={lot} />
      <Fact label={translate('imports.source')}>{lot.source_names.join(', ')}</Fact>
      {lot.description && (
        <Hint>
          <Excerpt>{lot.description}</Excerpt>
        </Hint>
      )}
      <Box mt="auto">
        <DialogButton
          button={{ variant: 'outlined', startIcon: <Merge /> }}
          label={translate('duplicates.keep')}
          description={translate('duplicates.keepHint', { title: lot.title })}
          submitLabel={translate('duplicates.merge')}
          save={() => callApi(mergeLots, { body: { lot_id: lot.id, duplicate_id: other.id } })}
        />
      </Box>
    </Stack>
  );
}

function PairSection({ lots: [first, second] }: Pick<DuplicatePair, 'lots'>): ReactNode {
  const { translate } = useI18n();
  if (!first || !second) return null;
  const dismissButton = (
    <DialogButton
      button={{ size: 'small' }}
      label={translate('duplicates.dismiss')}
      description={translate('duplicates.dismissHint')}
      submitLabel={translate('common.confirm')}
      save={() => callApi(keepLotsApart, { body: { lot_id: first.id, duplicate_id: second.id } })}
    />
  );
  return (
    <Section title={`${first.city} (${first.province})`} action={dismissButton}>
      <AutoGrid minWidth={300}>
        <CandidateCard lot={first} other={second} />
        <CandidateCard lot={second} other={first} />
      </AutoGrid>
    </Section>
  );
}

export function DuplicateList(): ReactNode {
  const { translate } = useI18n();
  return (
    <Page title={translate('duplicates.title')} subtitle={translate('duplicates.subtitle')}>
      <ListBase<DuplicatePair>
        perPage={10}
        render={({ data }) => (
          <ListContent emptyText={translate('duplicates.empty')}>
            {data?.map((pair) => (
              <PairSection key={pair.id} lots={pair.lots} />
            ))}
          </ListContent>
        )}
      />
    </Page>
  );
}
