import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { buildUpcomingCondition } from '../search/match-condition.ts';
import type { Services } from '../services.ts';

/** The limit of the sitemap protocol for one file. */
const MAX_URLS_PER_FILE = 50_000;

function renderSitemap(rootTag: string, entryTag: string, urls: string[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<${rootTag} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">`,
    ...urls.map((url) => `<${entryTag}><loc>${url}</loc></${entryTag}>`),
    `</${rootTag}>`,
  ].join('\n');
}

async function listUpcomingIds(db: Database, now: Date): Promise<string[]> {
  const { rows } = await sql<{ property_id: string }>`
    select property_id from search_entry entry where ${buildUpcomingCondition(now)} order by property_id`.execute(db);
  return rows.map((row) => row.property_id);
}

/** /sitemap.xml lists the upcoming lots, or is an index of numbered files when they do not fit in one. */
export function registerSitemapRoutes(
  app: FastifyInstance,
  { db, now, site }: Pick<Services, 'db' | 'now' | 'site'>,
  urlsPerFile = MAX_URLS_PER_FILE,
): void {
  function renderLotUrls(propertyIds: string[]): string {
    return renderSitemap(
      'urlset',
      'url',
      propertyIds.map((id) => `${site.public_url}/property/${id}`),
    );
  }

  app.get('/robots.txt', () => `User-agent: *\nDisallow: /staff\nSitemap: ${site.public_url}/sitemap.xml\n`);

  app.get('/sitemap.xml', async (_request, reply) => {
    const propertyIds = await listUpcomingIds(db, now());
    const fileCount = Math.ceil(propertyIds.length / urlsPerFile);
    const fileUrls = Array.from({ length: fileCount }, (_, index) => `${site.public_url}/sitemap-${index}.xml`);
    return reply
      .type('application/xml')
      .send(fileCount > 1 ? renderSitemap('sitemapindex', 'sitemap', fileUrls) : renderLotUrls(propertyIds));
  });

  app.get<{ Params: { index: string } }>('/sitemap-:index(^\\d+).xml', async (request, reply) => {
    const start = Number(request.params.index) * urlsPerFile;
    const propertyIds = await listUpcomingIds(db, now());
    return reply.type('application/xml').send(renderLotUrls(propertyIds.slice(start, start + urlsPerFile)));
  });
}
