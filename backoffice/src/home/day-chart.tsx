import type { Overview } from '@aste/domain/api/staff/overview';
import { formatNumber } from '@aste/domain/numbers';
import { Box, Divider, Stack, Tooltip } from '@mui/material';
import type { ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n.ts';
import { Section } from '../ui/section.tsx';

interface DayChartProps {
  title: string;
  days: Overview['days'];
  series: 'lot_count' | 'request_count';
}

export function DayChart({ title, days, series }: DayChartProps): ReactNode {
  const { translate, formatDate, language } = useI18n();
  const counts = days.map((day) => day[series]);
  const maxCount = Math.max(1, ...counts);
  const total = formatNumber(
    counts.reduce((sum, count) => sum + count, 0),
    language,
  );

  return (
    <Section title={title} hint={translate('home.chartTotal', { total, days: days.length })}>
      <Box sx={{ typography: 'caption', color: 'text.secondary' }}>
        <Stack direction="row" alignItems="center" spacing={1} height={0}>
          <Divider sx={{ flex: 1, borderStyle: 'dashed' }} />
          <Box width={44}>{formatNumber(maxCount, language)}</Box>
        </Stack>
        <Stack direction="row" spacing="3px" sx={{ height: 150, mr: '52px', borderBottom: 1, borderColor: 'divider' }}>
          {days.map((day) => (
            <Tooltip
              key={day.day}
              title={`${formatDate(day.day, false)}: ${formatNumber(day[series], language)}`}
              placement="top"
            >
              <Stack role="img" flex={1} justifyContent="end" sx={{ '&:hover': { bgcolor: 'primary.light' } }}>
                <Box
                  style={{ height: `${(100 * day[series]) / maxCount}%`, minHeight: day[series] > 0 ? 2 : 0 }}
                  sx={{ bgcolor: 'primary.main', borderRadius: '3px 3px 0 0' }}
                />
              </Stack>
            </Tooltip>
          ))}
        </Stack>
        <Stack direction="row" justifyContent="space-between" mt={1} mr="52px">
          <span>{days[0] && formatDate(days[0].day, false)}</span>
          <span>{translate('home.today')}</span>
        </Stack>
      </Box>
    </Section>
  );
}
