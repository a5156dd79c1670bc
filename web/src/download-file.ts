import type { TextFile } from '@aste/mobile/src/device/device.ts';

/** Safari reads the URL only after the user confirms the download. */
const URL_LIFETIME_MS = 60_000;

export function downloadFile({ name, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
  return Promise.resolve();
}
