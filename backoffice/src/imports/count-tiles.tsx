import type { ImportCounts } from '@aste/domain/api/staff/import-runs';
import { formatNumber } from '@aste/domain/numbers';
import { Box, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n.ts';
import type { Tone } from '../ui/badge.tsx';
import { AutoGrid } from '../ui/section.tsx';

const OUTCOMES = ['created', 'updated', 'withdrawn', 'rejected', 'held', 'unchanged', 'skipped'] as const;
const TONES: Partial<Record<keyof ImportCounts, Tone>> = {
  created: 'success',
  updated: 'primary',
  withdrawn: 'warning',
  rejected: 'error',
  held: 'warning',
};

export function CountTiles({ counts }: { counts: ImportCounts }): ReactNode {
  const { translate, language } = useI18n();
  return (
    <AutoGrid minWidth={110}>
      {OUTCOMES.map((outcome) => {
        const tone = counts[outcome] > 0 ? TONES[outcome] : undefined;
        const label = translate(`count.${outcome}`);
        return (
          <Box
            key={outcome}
            role="group"
            aria-label={label}
            sx={{
              px: 2,
              py: 1.5,
              borderRadius: 1,
              bgcolor: tone ? `${tone}.light` : 'background.default',
              color: tone ? `${tone}.main` : 'text.secondary',
            }}
          >
            <Typography variant="caption">{label}</Typography>
            <Typography variant="h1" component="p">
              {formatNumber(counts[outcome], language)}
            </Typography>
          </Box>
        );
      })}
    </AutoGrid>
  );
}
