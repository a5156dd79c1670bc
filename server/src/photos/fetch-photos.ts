import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { lockCatalogue } from '../catalogue/publish.ts';
import { openDownload } from '../import/download.ts';
import { getErrorCode } from '../import/import-error.ts';
import type { Services } from '../services.ts';
import { storePhoto } from './store-photo.ts';

const CONCURRENT_DOWNLOAD_COUNT = 2;
const MAX_PHOTOS_PER_RUN = 2000;
/** Ends a run before the next one starts. */
const MAX_RUN_DURATION_MS = 8 * 60_000;
const MAX_ATTEMPT_COUNT = 5;

const DEFAULT_LIMITS = { maxBytes: 20e6, timeoutMs: 30_000, allowPrivateAddresses: false };
type DownloadLimits = typeof DEFAULT_LIMITS;
type PhotoServices = Pick<Services, 'db' | 'now' | 'logger' | 'photos'>;

/** Returns the URLs to download, starting with the first photo of each upcoming lot. */
async function listPendingUrls({ db, now, photos }: PhotoServices): Promise<string[]> {
  const { rows } = await sql<{ url: string }>`
    select source.url
    from property
    join search_entry entry on entry.property_id = property.id and not entry.is_redacted
    cross join unnest(source_photos) with ordinality source (url, ordinal)
    left join photo on photo.source_url = source.url
    where get_url_host(source.url) = any(${photos.hosts}) and photo.content_hash is null
      and (photo.source_url is null or (
        attempt_count < ${MAX_ATTEMPT_COUNT} and attempted_at + interval '1 hour' * 4 ^ (attempt_count - 1) <= ${now()}
      ))
    group by source.url
    order by bool_or(entry.is_live) desc, min(source.ordinal)
    limit ${MAX_PHOTOS_PER_RUN}`.execute(db);
  return rows.map((row) => row.url);
}

async function fetchPhoto(
  { db, now, logger, photos }: PhotoServices,
  url: string,
  limits: DownloadLimits,
): Promise<void> {
  let contentHash: string | null = null;
  try {
    const { body } = await openDownload(url, { ...limits, isUrlAllowed: ({ host }) => photos.hosts.includes(host) });
    contentHash = await storePhoto(await buffer(body), photos.directory);
  } catch (error) {
    // The path of the URL stays out of the log, since a file name can hold a surname.
    logger.warn({ host: new URL(url).host, cause: getErrorCode(error) }, 'Photo download failed');
  }
  await sql`
    insert into photo (source_url, content_hash, attempt_count, attempted_at) values (${url}, ${contentHash}, 1, ${now()})
    on conflict (source_url) do update set
      content_hash = coalesce(excluded.content_hash, photo.content_hash),
      attempt_count = photo.attempt_count + 1, attempted_at = excluded.attempted_at`.execute(db);
}

/** Also hides the source URLs on a host that was listed after its lots were imported. */
async function updatePublicPhotos({ db, photos }: PhotoServices): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockCatalogue(trx);
    await sql`
      update property set photos = list_public_photos(source_photos, ${photos.hosts})
      where id in (select property_id from search_entry where not is_redacted)
        and source_photos <> '{}' and 'photos' <> all (corrected_fields)
        and photos <> list_public_photos(source_photos, ${photos.hosts})`.execute(trx);
  });
}

/** The photo job: stores copies of the photos on the operator's listed hosts, and shows them on their lots. */
export async function fetchPhotos(services: PhotoServices, limits: Partial<DownloadLimits> = {}): Promise<void> {
  if (services.photos.hosts.length === 0) return;
  const pendingUrls = (await listPendingUrls(services)).values();
  const deadlineMs = services.now().getTime() + MAX_RUN_DURATION_MS;

  async function runWorker(): Promise<void> {
    for (const url of pendingUrls) {
      if (services.now().getTime() > deadlineMs) return;
      await fetchPhoto(services, url, { ...DEFAULT_LIMITS, ...limits });
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, runWorker));
  await updatePublicPhotos(services);
}
