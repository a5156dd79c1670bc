import { listAuditEntries } from '@aste/domain/api/staff/audit';
import { listDuplicates } from '@aste/domain/api/staff/duplicates';
import { listHeldRows } from '@aste/domain/api/staff/held-rows';
import { listImportRuns } from '@aste/domain/api/staff/import-runs';
import { listLots } from '@aste/domain/api/staff/lots';
import { listMembers } from '@aste/domain/api/staff/members';
import { listInbox } from '@aste/domain/api/staff/requests';
import { listSources } from '@aste/domain/api/staff/sources';
import { QueryClient } from '@tanstack/react-query';
import type { DataProvider, GetListParams } from 'react-admin';
import { callApi } from './call-api.ts';

const LIST_CONTRACTS = {
  requests: listInbox,
  lots: listLots,
  'held-rows': listHeldRows,
  duplicates: listDuplicates,
  imports: listImportRuns,
  sources: listSources,
  members: listMembers,
  audit: listAuditEntries,
};

// A record that was refetched behind an open form would hide an edit conflict.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, refetchOnWindowFocus: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

/** Serves only lists. Records and actions are not uniform CRUD, so their pages call the typed contracts. */
export const dataProvider = {
  async getList(resource: keyof typeof LIST_CONTRACTS, params: GetListParams) {
    const querystring = {
      page: params.pagination?.page,
      per_page: params.pagination?.perPage,
      ...(params.filter as object),
    };
    const { items, total } = await callApi(LIST_CONTRACTS[resource], { querystring });
    return { data: items, total };
  },
} as DataProvider;
