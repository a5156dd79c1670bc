import { Box, IconButton, Stack, Typography } from '@mui/material';
import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router-dom';
import { useI18n } from '../i18n/use-i18n.ts';
import { Hint } from './hint.tsx';

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  backTo?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Page({ title, subtitle, backTo, actions, children }: PageProps): ReactNode {
  const { translate } = useI18n();
  return (
    <Stack spacing={3} maxWidth={1280} mx="auto">
      <title>{`${title} · Aste`}</title>
      <Stack direction="row" spacing={1} alignItems="center" flexWrap="wrap" minHeight={44}>
        {backTo && (
          <IconButton component={Link} to={backTo} aria-label={translate('common.back')} size="large" edge="start">
            <ArrowLeft />
          </IconButton>
        )}
        <Box flex="1 1 240px" minWidth={0}>
          <Typography variant="h1" mb={0.25}>
            {title}
          </Typography>
          {subtitle && <Hint>{subtitle}</Hint>}
        </Box>
        {actions}
      </Stack>
      {children}
    </Stack>
  );
}

/** A main column, with a side column that moves below it on a narrow screen. */
export function Columns({ children, side }: { children: ReactNode; side: ReactNode }): ReactNode {
  return (
    <Stack direction={{ xs: 'column', lg: 'row' }} spacing={3}>
      <Stack spacing={3} flex={1} minWidth={0}>
        {children}
      </Stack>
      <Stack spacing={3} width={{ lg: 380 }}>
        {side}
      </Stack>
    </Stack>
  );
}
