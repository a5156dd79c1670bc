import { z } from 'zod';
import type { Contract } from './contract.ts';

const siteSchema = z.object({
  public_url: z.string().describe('Origin of shared links, without a trailing slash.'),
  is_demo: z.boolean().describe('True when the catalogue holds generated lots.'),
  map_style_urls: z.object({ light: z.string(), dark: z.string() }).describe('MapLibre styles for the browser map.'),
  operator: z.object({ name: z.string(), email: z.string() }).describe('Who runs the service and controls its data.'),
});
/** The public settings of one deployment. */
export type Site = z.infer<typeof siteSchema>;

export const getClientConfig = {
  method: 'GET',
  url: '/client_config',
  schema: {
    summary: 'Get the server time and the public settings that the app needs',
    tags: ['Catalogue'],
    response: {
      200: siteSchema.extend({
        server_time: z.iso.datetime(),
        catalogue_refreshed_at: z.iso.datetime().nullable().describe('When an import last succeeded.'),
      }),
    },
  },
} as const satisfies Contract;
