import { getProfile, updateProfile } from '@aste/domain/api/staff/auth';
import type { Language } from '@aste/domain/language';
import { Box, Button, ButtonBase, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import {
  Building2,
  CalendarClock,
  CircleUser,
  Copy,
  FileUp,
  History,
  House,
  Inbox,
  LogOut,
  ScrollText,
  ShieldAlert,
  UserSearch,
  Users,
  type LucideIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useLogout, useNotify } from 'react-admin';
import { NavLink } from 'react-router-dom';
import { callApi } from '../api/call-api.ts';
import { useApiQuery } from '../api/use-api-query.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { LanguageButton } from './language-button.tsx';
import { Logo } from './logo.tsx';

const LINK_STYLE = {
  justifyContent: 'start',
  gap: 1.5,
  minHeight: 40,
  px: 1.5,
  borderRadius: 1,
  '&:hover': { bgcolor: 'background.default' },
  '&.active': { color: 'primary.main', bgcolor: 'primary.light' },
};

export function Navigation({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  const { translate } = useI18n();
  const { data: member } = useApiQuery(getProfile, {});
  const notify = useNotify();
  const logOut = useLogout();
  const onError = (): void => notify('error.network', { type: 'error' });
  const signOut = useMutation({ mutationFn: () => logOut({}, undefined, false) as Promise<void>, onError });
  const saveLanguage = useMutation({
    mutationFn: (language: Language) => callApi(updateProfile, { body: { language } }),
    onError,
  });

  const renderLink = (to: string, Icon: LucideIcon, label: string): ReactNode => (
    <ButtonBase component={NavLink} to={to} end={to === '/'} onClick={onNavigate} sx={LINK_STYLE}>
      <Icon />
      <Typography component="span" variant="body2" fontWeight={500} noWrap>
        {label}
      </Typography>
    </ButtonBase>
  );
  const renderGroupName = (name: string): ReactNode => (
    <Typography variant="caption" color="textSecondary" sx={{ px: 1.5, pt: 2, pb: 0.5 }}>
      {name}
    </Typography>
  );

  return (
    <Stack
      component="nav"
      aria-label={translate('nav.menu')}
      sx={{ position: 'sticky', top: 0, width: 248, height: '100vh', overflowY: 'auto', p: 1.5 }}
    >
      <Box sx={{ p: 1, pb: 2.5 }}>
        <Logo />
      </Box>
      {renderLink('/', House, translate('home.title'))}
      {renderLink('/requests', Inbox, translate('inbox.title'))}
      {renderGroupName(translate('nav.catalogue'))}
      {renderLink('/lots', Building2, translate('lots.title'))}
      {renderLink('/held-rows', ShieldAlert, translate('held.title'))}
      {renderLink('/duplicates', Copy, translate('duplicates.title'))}
      {renderGroupName(translate('nav.imports'))}
      {renderLink('/uploads', FileUp, translate('upload.title'))}
      {renderLink('/imports', History, translate('imports.title'))}
      {renderLink('/sources', CalendarClock, translate('sources.title'))}
      {member?.role === 'admin' && (
        <>
          {renderGroupName(translate('nav.admin'))}
          {renderLink('/members', Users, translate('members.title'))}
          {renderLink('/users', UserSearch, translate('users.title'))}
          {renderLink('/audit', ScrollText, translate('audit.title'))}
        </>
      )}
      <Box flex={1} minHeight={16} />
      {member && renderLink('/profile', CircleUser, member.email)}
      <Stack direction="row" justifyContent="space-between" px={0.5}>
        <LanguageButton onChange={saveLanguage.mutate} />
        <Button size="small" startIcon={<LogOut />} onClick={() => signOut.mutate()}>
          {translate('access.signOut')}
        </Button>
      </Stack>
    </Stack>
  );
}
