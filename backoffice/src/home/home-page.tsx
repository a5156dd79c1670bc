import { getOverview } from '@aste/domain/api/staff/overview';
import { explainIssue } from '@aste/domain/import-labels';
import { formatNumber } from '@aste/domain/numbers';
import { Card, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useTranslate } from 'react-admin';
import { useApiQuery } from '../api/use-api-query.ts';
import { formatAge } from '../i18n/format-age.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { CountTiles } from '../imports/count-tiles.tsx';
import { RunBadge } from '../imports/run-badge.tsx';
import { Hint } from '../ui/hint.tsx';
import { RecordLink } from '../ui/list.tsx';
import { Notice } from '../ui/notice.tsx';
import { Page } from '../ui/page.tsx';
import { PendingPage } from '../ui/query-state.tsx';
import { AutoGrid, Section } from '../ui/section.tsx';
import { DayChart } from './day-chart.tsx';

function Figure({
  label,
  count,
  isError,
  children,
}: {
  label: ReactNode;
  count: number;
  isError?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <Card sx={{ p: 3 }}>
      <Typography variant="body2" component="h2" fontWeight={600}>
        {label}
      </Typography>
      <Typography fontSize="2rem" fontWeight={700} color={isError ? 'error' : undefined}>
        {formatNumber(count, useI18n().language)}
      </Typography>
      <Hint>{children}</Hint>
    </Card>
  );
}

export function HomePage(): ReactNode {
  const { translate, formatDate, language } = useI18n();
  const translateMailKind = useTranslate();
  const { data, error } = useApiQuery(getOverview, {});
  if (!data) return <PendingPage error={error} />;
  const { open_requests: requests, last_import: run, last_alert_run: alertRun, failed_mail: failures, days } = data;
  const failureLines = failures.map(
    ({ kind, count, last_failed_at }) =>
      `${translateMailKind(`mail.${kind}`, { _: translate('mail.other') })}: ${count} (${formatDate(last_failed_at)})`,
  );

  return (
    <Page title={translate('home.title')} subtitle={translate('common.romeTime')}>
      <AutoGrid minWidth={220}>
        <Figure label={<RecordLink to="/requests">{translate('home.requests')}</RecordLink>} count={requests.count}>
          {requests.oldest_at
            ? translate('home.oldest', { age: formatAge(requests.oldest_at, language) })
            : translate('home.noRequests')}
        </Figure>
        <Figure label={<RecordLink to="/held-rows">{translate('home.held')}</RecordLink>} count={data.held_row_count}>
          {translate('home.heldHint')}
        </Figure>
        <Figure label={translate('home.alerts')} count={alertRun?.sent_count ?? 0}>
          {alertRun
            ? translate('home.lastRun', { date: formatDate(alertRun.finished_at) })
            : translate('home.noAlertRun')}
        </Figure>
        <Figure
          label={translate('home.failedMail')}
          count={failures.reduce((sum, { count }) => sum + count, 0)}
          isError={failures.length > 0}
        >
          {translate('home.lastWeek')}
        </Figure>
      </AutoGrid>
      {failures.length > 0 && (
        <Notice tone="error">{[translate('home.failedMailHint'), ...failureLines].join('\n')}</Notice>
      )}
      <AutoGrid minWidth={360}>
        <DayChart title={translate('home.newLots')} days={days} series="lot_count" />
        <DayChart title={translate('home.newRequests')} days={days} series="request_count" />
      </AutoGrid>
      <Section title={translate('home.lastImport')} action={run && <RunBadge run={run} />}>
        {run ? (
          <Stack direction="row" spacing={1} alignItems="baseline" flexWrap="wrap" mt={-2}>
            <RecordLink to={`/imports/${run.id}`}>{run.source_name}</RecordLink>
            <Hint>{formatDate(run.finished_at)}</Hint>
          </Stack>
        ) : (
          <RecordLink to="/uploads">{translate('home.firstImport')}</RecordLink>
        )}
        {run?.summary && <CountTiles counts={run.summary.counts} />}
        {run?.failure && <Notice tone="error">{explainIssue(run.failure, language)}</Notice>}
      </Section>
    </Page>
  );
}
