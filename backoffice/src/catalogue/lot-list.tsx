import { FIELD_LABELS } from '@aste/domain/import-labels';
import { formatEuro } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import { Box, Button, Stack } from '@mui/material';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { DataTable, FilterLiveForm, ListBase } from 'react-admin';
import { Link } from 'react-router-dom';
import { useI18n } from '../i18n/use-i18n.ts';
import { Hint } from '../ui/hint.tsx';
import { PlainInput } from '../ui/inputs.tsx';
import { FilterChips, ListTable } from '../ui/list.tsx';
import { Page } from '../ui/page.tsx';
import { CaseReference, LotHeading, StatusBadge } from './lot-summary.tsx';

const Column = DataTable.Col<PropertySummary>;
const PERIODS = ['all', 'upcoming', 'past'] as const;

export function LotList(): ReactNode {
  const { translate, formatDate, language } = useI18n();
  return (
    <ListBase perPage={25}>
      <Page
        title={translate('lots.title')}
        subtitle={translate('common.romeTime')}
        actions={
          <Button variant="contained" component={Link} to="/lots/create" startIcon={<Plus />}>
            {translate('lots.create')}
          </Button>
        }
      >
        <FilterLiveForm debounce={200}>
          <Stack direction="row" spacing={2} flexWrap="wrap">
            <Box flex="1 1 280px" maxWidth={520}>
              <PlainInput source="q" type="search" label={translate('lots.search')} />
            </Box>
            <FilterChips name="period" choices={PERIODS.map((id) => ({ id, name: translate(`lots.${id}`) }))} />
          </Stack>
        </FilterLiveForm>
        <ListTable emptyText={translate('lots.empty')}>
          <Column label="lots.lot" sx={{ minWidth: 280 }} render={(lot) => <LotHeading lot={lot} />} />
          <Column
            label={FIELD_LABELS.case_code[language]}
            render={(lot) => (
              <>
                <CaseReference lot={lot} />
                <Hint>{lot.court}</Hint>
              </>
            )}
          />
          <Column
            label={FIELD_LABELS.auction_at[language]}
            sx={{ whiteSpace: 'nowrap' }}
            render={(lot) => formatDate(lot.auction_at, lot.auction_has_time)}
          />
          <Column
            label={FIELD_LABELS.starting_price_eur[language]}
            align="right"
            render={(lot) => formatEuro(lot.starting_price_eur, language)}
          />
          <Column label="common.status" render={(lot) => <StatusBadge status={lot.status} />} />
        </ListTable>
      </Page>
    </ListBase>
  );
}
