import { Box, Card, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Hint } from './hint.tsx';

interface SectionProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps): ReactNode {
  return (
    <Card component="section">
      <Stack spacing={2.5} p={{ xs: 2, sm: 3 }}>
        <Box>
          <Stack direction="row" justifyContent="space-between" alignItems="center" flexWrap="wrap" spacing={1}>
            <Typography variant="h2">{title}</Typography>
            {action}
          </Stack>
          {hint && <Hint>{hint}</Hint>}
        </Box>
        {children}
      </Stack>
    </Card>
  );
}

/** Lays out its children in as many equal columns as fit. */
export function AutoGrid({ minWidth = 190, children }: { minWidth?: number; children: ReactNode }): ReactNode {
  const gridTemplateColumns = `repeat(auto-fit, minmax(min(${minWidth}px, 100%), 1fr))`;
  return <Box sx={{ display: 'grid', gap: 2, gridTemplateColumns }}>{children}</Box>;
}

export function Fact({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Box minWidth={0}>
      <Typography variant="caption" component="div" color="textSecondary">
        {label}
      </Typography>
      <Typography variant="body2" component="div" fontWeight={500}>
        {children ?? '—'}
      </Typography>
    </Box>
  );
}
