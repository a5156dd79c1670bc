import { lazy, type ReactNode } from 'react';
import { Admin, CustomRoutes, Resource } from 'react-admin';
import { Route } from 'react-router-dom';
import { authProvider } from './access/auth-provider.ts';
import { InvitationPage } from './access/invitation-page.tsx';
import { LoginPage } from './access/login-page.tsx';
import { ProfilePage } from './access/profile-page.tsx';
import { AuditList } from './admin/audit-list.tsx';
import { MemberList } from './admin/member-list.tsx';
import { UserPage } from './admin/user-page.tsx';
import { dataProvider, queryClient } from './api/data-provider.ts';
import { DuplicateList } from './catalogue/duplicate-list.tsx';
import { HeldRowList } from './catalogue/held-row-list.tsx';
import { LotList } from './catalogue/lot-list.tsx';
import { HomePage } from './home/home-page.tsx';
import { i18nProvider } from './i18n/i18n-provider.ts';
import { RunList } from './imports/run-list.tsx';
import { RunPage } from './imports/run-page.tsx';
import { SourceList } from './imports/source-list.tsx';
import { UploadCreatePage } from './imports/upload-create-page.tsx';
import { UploadPage } from './imports/upload-page.tsx';
import { RequestList } from './inbox/request-list.tsx';
import { RequestPage } from './inbox/request-page.tsx';
import { Layout } from './ui/layout.tsx';
import { NotFoundPage } from './ui/not-found-page.tsx';
import { DARK_THEME, LIGHT_THEME } from './ui/theme.ts';

// These pages load the list of towns.
const LotCreatePage = lazy(async () => ({ default: (await import('./catalogue/lot-create-page.tsx')).LotCreatePage }));
const LotPage = lazy(async () => ({ default: (await import('./catalogue/lot-page.tsx')).LotPage }));
const HeldRowPage = lazy(async () => ({ default: (await import('./catalogue/held-row-page.tsx')).HeldRowPage }));

export function App(): ReactNode {
  return (
    <Admin
      disableTelemetry
      requireAuth
      authProvider={authProvider}
      dataProvider={dataProvider}
      queryClient={queryClient}
      i18nProvider={i18nProvider}
      theme={LIGHT_THEME}
      darkTheme={DARK_THEME}
      layout={Layout}
      loginPage={LoginPage}
      dashboard={HomePage}
      catchAll={NotFoundPage}
    >
      <Resource name="requests" list={RequestList} edit={RequestPage} />
      <Resource name="lots" list={LotList} create={LotCreatePage} edit={LotPage} />
      <Resource name="held-rows" list={HeldRowList} edit={HeldRowPage} />
      <Resource name="duplicates" list={DuplicateList} />
      <Resource name="uploads" list={UploadCreatePage} edit={UploadPage} />
      <Resource name="imports" list={RunList} edit={RunPage} />
      <Resource name="sources" list={SourceList} />
      <Resource name="members" list={MemberList} />
      <Resource name="users" list={UserPage} />
      <Resource name="audit" list={AuditList} />
      <CustomRoutes>
        <Route path="/profile" element={<ProfilePage />} />
      </CustomRoutes>
      <CustomRoutes noLayout>
        <Route path="/invitation" element={<InvitationPage />} />
      </CustomRoutes>
    </Admin>
  );
}
