import { verifyEmail } from '@aste/domain/api/auth';
import type { ResponseOf } from '@aste/domain/api/contract';
import { unsubscribeFromAlerts } from '@aste/domain/api/saved-searches';
import { api, buildRequest } from '../../api/api.ts';

export const { useVerifyEmailMutation, useUnsubscribeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    verifyEmail: build.mutation<null, string>({
      query: (token) => buildRequest(verifyEmail, { body: { token } }),
      invalidatesTags: ['account'],
    }),
    unsubscribe: build.mutation<ResponseOf<typeof unsubscribeFromAlerts>, string>({
      query: (token) => buildRequest(unsubscribeFromAlerts, { params: { token } }),
      invalidatesTags: ['account', 'saved_searches'],
    }),
  }),
});
