import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { buildUpcomingCondition } from '../search/match-condition.ts';
import type { Services } from '../services.ts';

/** The limit of the sitemap protocol for one file. */
const MAX_URLS_PER_FILE = 50_000;
/** Each file lists one range of ids. They are random, so its size varies by a few hundred. */
const MEAN_URLS_PER_FILE = 40_000;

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

/** Returns the first and the last id in one of `rangeCount` equal ranges. */
function getIdRange(index: number, rangeCount: number): string[] {
  const getStart = (rangeIndex: number): bigint => (2n ** 128n * BigInt(rangeIndex)) / BigInt(rangeCount);
  return [getStart(index), getStart(index + 1) - 1n].map((id) => id.toString(16).padStart(32, '0'));
}

/** /sitemap.xml lists the upcoming lots, or is an index of numbered files when they do not fit in one. */
export function registerSitemapRoutes(
  app: FastifyInstance,
  { db, now, site }: Pick<Services, 'db' | 'now' | 'site'>,
  urlsPerFile = MEAN_URLS_PER_FILE,
): void {
  async function renderLotFile(fileIndex: number, fileCount: number): Promise<string> {
    const [firstId, lastId] = getIdRange(fileIndex, fileCount);
    const { rows } = await sql<{ property_id: string }>`
      select property_id from search_entry entry
      where ${buildUpcomingCondition(now())} and property_id between ${firstId} and ${lastId}
      order by property_id limit ${MAX_URLS_PER_FILE}`.execute(db);
    const urls = rows.map((row) => `${site.public_url}/property/${row.property_id}`);
    return renderSitemap('urlset', 'url', urls);
  }

  app.get('/robots.txt', () => `User-agent: *\nDisallow: /staff\nSitemap: ${site.public_url}/sitemap.xml\n`);

  app.get('/sitemap.xml', async (_request, reply) => {
    const fileCount = Math.ceil((await countUpcomingLots(db, now())) / urlsPerFile);
    const fileUrls = Array.from(
      { length: fileCount },
      (_, index) => `${site.public_url}/sitemap-${index}-of-${fileCount}.xml`,
    );
    const sitemap = fileCount > 1 ? renderSitemap('sitemapindex', 'sitemap', fileUrls) : await renderLotFile(0, 1);
    return reply.type('application/xml').send(sitemap);
  });

  const filePath = '/sitemap-:index(^\\d{1,4})-of-:count(^\\d{1,4}).xml';
  app.get<{ Params: { index: string; count: string } }>(filePath, async ({ params }, reply) => {
    const [fileIndex, fileCount] = [Number(params.index), Number(params.count)];
    if (fileIndex >= fileCount) return reply.callNotFound();
    return reply.type('application/xml').send(await renderLotFile(fileIndex, fileCount));
  });
}
