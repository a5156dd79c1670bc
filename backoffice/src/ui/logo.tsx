import { Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import logoUrl from '../logo.svg';
import { Badge } from './badge.tsx';

export function Logo(): ReactNode {
  return (
    <Stack direction="row" spacing={1} alignItems="center">
      <img src={logoUrl} alt="" width={36} height={36} />
      <Typography variant="h1" component="span" color="primary">
        Aste
      </Typography>
      <Badge>Staff</Badge>
    </Stack>
  );
}
