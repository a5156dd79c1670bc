import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { TextFile } from '../device/device.ts';

const DIRECTORY_NAME = 'exports';

/** Opens the share sheet. The file stays afterwards, because on Android the receiving app may read it later. */
export async function sharePhoneFile({ name, mimeType, content }: TextFile): Promise<void> {
  const file = new File(Paths.cache, DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
