import { getProperty } from '@aste/domain/api/catalogue';
import { getSaleCountdown } from '@aste/domain/countdown';
import { RIGHT_SOLD_LABELS, STATUS_LABELS } from '@aste/domain/labels';
import { formatArea, formatEuro } from '@aste/domain/numbers';
import type { Property } from '@aste/domain/property';
import { formatRomeDateTime } from '@aste/domain/rome-time';
import { Eta } from 'eta';
import type { FastifyInstance } from 'fastify';
import { findProperty } from '../catalogue/find-properties.ts';
import type { Services } from '../services.ts';

const DEFAULT_PREVIEW_PATH = '/preview.png';
const TITLE_ELEMENT = /<title>[^<]*<\/title>/;
const DESCRIPTION_ELEMENT = /<meta name="description"[^>]*>/;

const templates = new Eta({ views: import.meta.dirname, cache: true });

/** The price of a share or of bare ownership would mislead without the right that it buys. */
function describePrice({ starting_price_eur, right_sold }: Property): string {
  const price = formatEuro(starting_price_eur, 'it');
  return right_sold && right_sold !== 'whole' ? `${price} · ${RIGHT_SOLD_LABELS[right_sold].it}` : price;
}

function describeLot(lot: Property): string {
  const saleDate = formatRomeDateTime(lot.auction_at, { language: 'it', style: 'long', hasTime: lot.auction_has_time });
  return [
    `Prezzo base ${describePrice(lot)}`,
    `${lot.city} (${lot.province})`,
    lot.area_m2 && formatArea(lot.area_m2, 'it'),
    lot.status === 'scheduled' ? `Asta di ${saleDate}` : STATUS_LABELS[lot.status].it,
    lot.court,
  ]
    .filter(Boolean)
    .join(' · ');
}

function renderLotHead(lot: Property, publicUrl: string, now: Date): string {
  const { phase } = getSaleCountdown(lot, now.getTime());
  return templates.render('lot-head.html.eta', {
    title: `${lot.title} · ${describePrice(lot)}`,
    description: describeLot(lot),
    url: `${publicUrl}/property/${lot.id}`,
    imageUrl: new URL(lot.photos[0] ?? DEFAULT_PREVIEW_PATH, publicUrl).href,
    isOnSale: phase === 'upcoming' || phase === 'today',
  });
}

/** Serves the app's page for a lot with the metadata that link previews and search engines read without JavaScript. */
export function registerLotPage(
  app: FastifyInstance,
  { db, now, site }: Pick<Services, 'db' | 'now' | 'site'>,
  readIndexHtml: () => Promise<string>,
): void {
  app.get('/property/:id', async (request, reply) => {
    const params = getProperty.schema.params.safeParse(request.params).data;
    const lot = params && (await findProperty(db, params.id));
    const indexHtml = await readIndexHtml();

    reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache');
    if (!lot) return reply.code(404).send(indexHtml);
    // A replacer function keeps "$&" in a title from being read as a replacement pattern.
    return indexHtml
      .replace(DESCRIPTION_ELEMENT, '')
      .replace(TITLE_ELEMENT, () => renderLotHead(lot, site.public_url, now()));
  });
}
