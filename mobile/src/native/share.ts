import { Platform, Share } from 'react-native';
import type { SharedLink, ShareResult } from '../device/device.ts';

export async function sharePhoneLink({ title, text, url }: SharedLink): Promise<ShareResult> {
  // Android ignores `url`, so there it is part of the message.
  await Share.share(Platform.OS === 'ios' ? { message: text, url } : { title, message: `${text}\n${url}` });
  return 'presented';
}
