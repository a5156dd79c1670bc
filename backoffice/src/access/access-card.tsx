import { Card, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { LanguageButton } from '../ui/language-button.tsx';
import { Logo } from '../ui/logo.tsx';

/** The frame of the pages that need no session. */
export function AccessCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack
      component="main"
      spacing={3}
      justifyContent="center"
      sx={{ minHeight: '100vh', maxWidth: 480, mx: 'auto', p: 2 }}
    >
      <title>{`${title} · Aste`}</title>
      <Stack direction="row" justifyContent="space-between">
        <Logo />
        <LanguageButton />
      </Stack>
      <Card>
        <Stack spacing={3} p={{ xs: 2, sm: 4 }}>
          <Typography variant="h1">{title}</Typography>
          {children}
        </Stack>
      </Card>
    </Stack>
  );
}
