import { Box, Drawer, IconButton, Stack, useMediaQuery } from '@mui/material';
import { Menu } from 'lucide-react';
import { Suspense, useState, type ReactNode } from 'react';
import { SkipNavigationButton } from 'react-admin';
import { useI18n } from '../i18n/use-i18n.ts';
import { Logo } from './logo.tsx';
import { Navigation } from './navigation.tsx';
import { LoadingBar } from './query-state.tsx';

export function Layout({ children }: { children: ReactNode }): ReactNode {
  const { translate } = useI18n();
  const isWide = useMediaQuery((theme) => theme.breakpoints.up('md'), { noSsr: true });
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Stack direction={isWide ? 'row' : 'column'} minHeight="100vh">
      <Box component="header" sx={{ bgcolor: 'background.paper', borderRight: 1, borderColor: 'divider' }}>
        <SkipNavigationButton />
        {isWide ? (
          <Navigation />
        ) : (
          <Stack direction="row" justifyContent="space-between" p={2}>
            <Logo />
            <IconButton aria-label={translate('nav.menu')} onClick={() => setIsMenuOpen(true)}>
              <Menu />
            </IconButton>
            <Drawer
              open={isMenuOpen}
              onClose={() => setIsMenuOpen(false)}
              slotProps={{ paper: { 'aria-label': translate('nav.menu') } }}
            >
              <Navigation onNavigate={() => setIsMenuOpen(false)} />
            </Drawer>
          </Stack>
        )}
      </Box>
      <Box
        component="main"
        id="main-content"
        sx={{ flex: 1, minWidth: 0, p: { xs: 2, md: 4 }, overflowWrap: 'break-word' }}
      >
        <Suspense fallback={<LoadingBar />}>{children}</Suspense>
      </Box>
    </Stack>
  );
}
