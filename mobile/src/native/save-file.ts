import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { TextFile } from '../device/device.ts';

/** Opens the share sheet, where the user can also save the file. */
export async function sharePhoneFile({ name, mimeType, content }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}
