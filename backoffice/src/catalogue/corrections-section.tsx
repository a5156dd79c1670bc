import { releaseCorrection, type StaffLot } from '@aste/domain/api/staff/lots';
import { FIELD_LABELS } from '@aste/domain/import-labels';
import { List, ListItem, ListItemText } from '@mui/material';
import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { callApi } from '../api/call-api.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { DialogButton } from '../ui/dialog-button.tsx';
import { Section } from '../ui/section.tsx';
import { useConflictHandler } from './use-conflict-handler.ts';

export function CorrectionsSection({ lot }: { lot: StaffLot }): ReactNode {
  const { translate, formatDate, language } = useI18n();
  const handleConflict = useConflictHandler(lot);
  const corrections = [
    ...lot.corrections.map((field) => ({ field, round: undefined })),
    ...lot.rounds.flatMap((round) => round.corrections.map((field) => ({ field, round }))),
  ];
  const isImported = lot.rounds.some((round) => round.source_name !== null);
  if (!isImported || corrections.length === 0) return null;

  return (
    <Section title={translate('corrections.title')} hint={translate('corrections.hint')}>
      <List dense disablePadding>
        {corrections.map(({ field, round }) => (
          <ListItem key={`${field} ${round?.id}`} disableGutters sx={{ gap: 1.5 }}>
            <Lock />
            <ListItemText
              primary={FIELD_LABELS[field][language]}
              secondary={round && `${translate('rounds.round')}: ${formatDate(round.round.sale_day, false)}`}
            />
            <DialogButton
              button={{ size: 'small' }}
              label={translate('corrections.release')}
              description={translate('corrections.releaseHint', { field: FIELD_LABELS[field][language] })}
              save={() =>
                callApi(releaseCorrection, {
                  params: { id: lot.id },
                  body: { version: lot.version, field, round_id: round?.id },
                }).catch(handleConflict)
              }
            />
          </ListItem>
        ))}
      </List>
    </Section>
  );
}
