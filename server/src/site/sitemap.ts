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

async function countUpcomingLots(db: Database, now: Date): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from search_entry entry where ${buildUpcomingCondition(now)}`.execute(db);
  return rows[0]?.count ?? 0;
}

/** /sitemap.xml lists the upcoming lots, or is an index of numbered files when they do not fit in one. */
export function registerSitemapRoutes(
  app: FastifyInstance,
  { db, now, site }: Pick<Services, 'db' | 'now' | 'site'>,
  urlsPerFile = MAX_URLS_PER_FILE,
): void {
  async function renderLotFile(fileIndex: number): Promise<string> {
    const { rows } = await sql<{ property_id: string }>`
      select property_id from search_entry entry where ${buildUpcomingCondition(now())}
      order by property_id limit ${urlsPerFile} offset ${fileIndex * urlsPerFile}`.execute(db);
    const urls = rows.map((row) => `${site.public_url}/property/${row.property_id}`);
    return renderSitemap('urlset', 'url', urls);
  }

  app.get('/robots.txt', () => `User-agent: *\nDisallow: /staff\nSitemap: ${site.public_url}/sitemap.xml\n`);

  app.get('/sitemap.xml', async (_request, reply) => {
    const fileCount = Math.ceil((await countUpcomingLots(db, now())) / urlsPerFile);
    const fileUrls = Array.from({ length: fileCount }, (_, index) => `${site.public_url}/sitemap-${index}.xml`);
    const sitemap = fileCount > 1 ? renderSitemap('sitemapindex', 'sitemap', fileUrls) : await renderLotFile(0);
    return reply.type('application/xml').send(sitemap);
  });

  // The bound on the digits keeps the offset within PostgreSQL's integer range.
  app.get<{ Params: { index: string } }>('/sitemap-:index(^\\d{1,4}).xml', async (request, reply) => {
    const sitemap = await renderLotFile(Number(request.params.index));
    return reply.type('application/xml').send(sitemap);
  });
}
