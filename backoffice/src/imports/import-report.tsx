import { MAX_LISTED_ROWS, type ReportSummary } from '@aste/domain/api/staff/import-runs';
import type { AuctionChange } from '@aste/domain/api/staff/uploads';
import type { ImportIssue } from '@aste/domain/import-issues';
import { explainIssue, FIELD_LABELS } from '@aste/domain/import-labels';
import { formatEuro } from '@aste/domain/numbers';
import { Stack, Table, TableBody, TableCell, TableContainer, TableHead, TableRow, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n.ts';
import { Hint } from '../ui/hint.tsx';
import { CountTiles } from './count-tiles.tsx';

const CHANGE_FIELDS = ['id', 'title', 'city', 'auction_at', 'starting_price_eur'] as const;

function ReportTable({ title, headers, rows }: { title: string; headers: string[]; rows: string[][] }): ReactNode {
  const { translate } = useI18n();
  if (rows.length === 0) return null;
  return (
    <Stack spacing={1}>
      <Typography variant="h3">{title}</Typography>
      <TableContainer
        tabIndex={0}
        sx={{ maxHeight: 300, border: 1, borderColor: 'divider', borderRadius: 1, '& tr:last-child td': { border: 0 } }}
      >
        <Table stickyHeader aria-label={title}>
          <TableHead>
            <TableRow>
              {headers.map((header) => (
                <TableCell key={header} sx={{ py: 1, '&:first-of-type': { width: '22%' } }}>
                  {header}
                </TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {rows.map((cells, rowIndex) => (
              <TableRow key={rowIndex}>
                {headers.map((header, index) => (
                  <TableCell key={header}>{cells[index]}</TableCell>
                ))}
              </TableRow>
            ))}
          </TableBody>
        </Table>
      </TableContainer>
      {rows.length === MAX_LISTED_ROWS && <Hint>{translate('imports.firstRows', { count: MAX_LISTED_ROWS })}</Hint>}
    </Stack>
  );
}

function IssueTable({ title, issues }: { title: string; issues: ImportIssue[] }): ReactNode {
  const { translate, language } = useI18n();
  const rows = issues.map((issue) => [
    [issue.file, issue.sheet, issue.row && translate('imports.row', { row: issue.row })].filter(Boolean).join(', '),
    explainIssue(issue, language),
  ]);
  return <ReportTable title={title} headers={[translate('imports.where'), translate('imports.reason')]} rows={rows} />;
}

function ChangeTable({ outcome, changes }: { outcome: AuctionChange['outcome']; changes: AuctionChange[] }): ReactNode {
  const { translate, formatDate, language } = useI18n();
  const headers = CHANGE_FIELDS.map((field) => FIELD_LABELS[field][language]);
  const rows = changes
    .filter((change) => change.outcome === outcome)
    .map((change) => [
      change.source_key,
      change.title,
      change.city,
      formatDate(change.auction_at, change.auction_has_time),
      formatEuro(change.starting_price_eur, language),
      change.changed_fields.map((field) => FIELD_LABELS[field][language]).join(', '),
    ]);
  return (
    <ReportTable
      title={translate(`count.${outcome}`)}
      headers={outcome === 'updated' ? [...headers, translate('imports.changedFields')] : headers}
      rows={rows}
    />
  );
}

export function ImportReport({
  summary,
  changes = [],
}: {
  summary: ReportSummary;
  changes?: AuctionChange[];
}): ReactNode {
  const { translate } = useI18n();
  return (
    <>
      <CountTiles counts={summary.counts} />
      <ChangeTable outcome="created" changes={changes} />
      <ChangeTable outcome="updated" changes={changes} />
      <ChangeTable outcome="withdrawn" changes={changes} />
      <IssueTable title={translate('count.rejected')} issues={summary.rejected} />
      <IssueTable title={translate('count.held')} issues={summary.holds} />
      <IssueTable title={translate('imports.warnings')} issues={summary.warnings} />
    </>
  );
}
