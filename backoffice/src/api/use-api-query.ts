import type { Contract, RequestOf, ResponseOf } from '@aste/domain/api/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useLogoutIfAccessDenied } from 'react-admin';
import { callApi } from './call-api.ts';

export function useApiQuery<C extends Contract>(
  contract: C,
  request: RequestOf<C>,
  options?: Pick<UseQueryOptions<ResponseOf<C>>, 'refetchInterval'>,
): UseQueryResult<ResponseOf<C>> {
  const logOutIfExpired = useLogoutIfAccessDenied();
  return useQuery({
    queryKey: [contract.url, request],
    queryFn: () =>
      callApi(contract, request).catch(async (error: unknown) => {
        await logOutIfExpired(error);
        throw error;
      }),
    // A form must never start from a cached record.
    gcTime: 0,
    ...options,
  });
}
