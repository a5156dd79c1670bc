import { getClientConfig } from '@aste/domain/api/client-config';
import type { ResponseOf } from '@aste/domain/api/contract';
import type { Services } from '../store/thunk.ts';
import { api, buildRequest } from './api.ts';

const RETRY_INTERVAL_MS = 10_000;
const REFRESH_INTERVAL_MS = 15 * 60_000;

type ClientConfig = ResponseOf<typeof getClientConfig>;

const { clientConfig } = api.injectEndpoints({
  endpoints: (build) => ({
    clientConfig: build.query<ClientConfig, void>({
      async queryFn(_argument, { extra }, _options, baseQuery) {
        const { data, error } = await baseQuery(buildRequest(getClientConfig, {}));
        if (error) return { error };
        const config = data as ClientConfig;
        (extra as Services).clock.synchronize(config.server_time);
        return { data: config };
      },
      // The list shows the time of the last import, so it must not keep prices and dates from before that import.
      async onQueryStarted(_argument, lifecycle) {
        const previousConfig = lifecycle.getCacheEntry().data;
        const config = (await lifecycle.queryFulfilled.catch(() => undefined))?.data;
        if (previousConfig && config && config.catalogue_refreshed_at !== previousConfig.catalogue_refreshed_at)
          lifecycle.dispatch(api.util.invalidateTags(['results']));
      },
    }),
  }),
}).endpoints;

/** Loads the configuration and keeps the clock synchronized. The root layout calls it once. */
export function useClientConfigSubscription(): void {
  const { isError } = clientConfig.useQueryState();
  clientConfig.useQuerySubscription(undefined, {
    pollingInterval: isError ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS,
    skipPollingIfUnfocused: true,
    refetchOnFocus: true,
  });
}

/** Returns undefined until the server has answered once. */
export function useClientConfig(): ClientConfig | undefined {
  return clientConfig.useQueryState().data;
}
