import { getProperty } from '@aste/domain/api/catalogue';
import type { Property } from '@aste/domain/property';
import { api, buildRequest } from '../../api/api.ts';

export const { usePropertyQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    property: build.query<Property, string>({ query: (id) => buildRequest(getProperty, { params: { id } }) }),
  }),
});
