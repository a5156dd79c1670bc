import { Box, Stack } from '@mui/material';
import { CircleAlert, CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from './badge.tsx';

export function Notice({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  return (
    <Stack
      role="alert"
      direction="row"
      spacing={1.5}
      sx={{ p: 2, borderRadius: 1, color: `${tone}.main`, bgcolor: `${tone}.light` }}
    >
      {tone === 'success' ? <CircleCheck /> : <CircleAlert />}
      <Box sx={{ typography: 'body2', fontWeight: 500, whiteSpace: 'pre-line', minWidth: 0 }}>{children}</Box>
    </Stack>
  );
}
