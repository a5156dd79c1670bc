import type { SharedLink, ShareResult } from '@aste/mobile/src/device/device.ts';

/** Opens the system share sheet, or copies the URL in a browser without the Web Share API. */
export async function shareBrowserLink(link: SharedLink): Promise<ShareResult> {
  if (!navigator.canShare?.(link)) {
    await navigator.clipboard.writeText(link.url);
    return 'copied';
  }
  try {
    await navigator.share(link);
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) throw error;
  }
  return 'presented';
}
