import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { useAgent } from 'request-filtering-agent';

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

interface DownloadOptions {
  maxBytes: number;
  /** For the whole download, redirects and body included. */
  timeoutMs: number;
  /** Checked for the first URL and for each redirect. */
  isUrlAllowed: (url: URL) => boolean;
  allowPrivateAddresses: boolean;
}

interface Download {
  contentType: string;
  body: AsyncIterable<Buffer>;
}

class DownloadError extends Error {
  readonly code: string;

  constructor(code: string) {
    super(`Download failed: ${code}`);
    this.code = code;
  }
}

function sendRequest(url: URL, signal: AbortSignal, allowPrivateAddresses: boolean): Promise<IncomingMessage> {
  // The agent checks the address that it connects to, after DNS resolution.
  const agent = useAgent(url.href, { allowPrivateIPAddress: allowPrivateAddresses });
  return new Promise((resolve, reject) => {
    (url.protocol === 'https:' ? https : http)
      .get(url, { agent, signal, headers: { 'user-agent': 'Aste' } }, resolve)
      .on('error', reject);
  });
}

async function* readBody(response: IncomingMessage, maxBytes: number): AsyncGenerator<Buffer> {
  const declaredBytes = Number(response.headers['content-length'] ?? 0);
  let byteCount = 0;
  for await (const chunk of response as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (Math.max(byteCount, declaredBytes) > maxBytes) throw new DownloadError('RESPONSE_TOO_LARGE');
    yield chunk;
  }
}

export async function openDownload(firstUrl: string, options: DownloadOptions): Promise<Download> {
  const signal = AbortSignal.timeout(options.timeoutMs);
  let url = new URL(firstUrl);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    if (!options.isUrlAllowed(url)) throw new DownloadError('URL_NOT_ALLOWED');
    const response = await sendRequest(url, signal, options.allowPrivateAddresses);
    const { statusCode = 0, headers } = response;
    if (statusCode === 200)
      return { contentType: headers['content-type'] ?? '', body: readBody(response, options.maxBytes) };
    response.destroy();
    if (!REDIRECT_STATUSES.includes(statusCode) || !headers.location) throw new DownloadError(`HTTP ${statusCode}`);
    url = new URL(headers.location, url);
  }
  throw new DownloadError('TOO_MANY_REDIRECTS');
}
